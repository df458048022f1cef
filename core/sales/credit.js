import { decimal, sum } from '../money.js';

/** The part of an invoice that goes on the customer's account. */
export const creditOf = ({ payments }) =>
  sum(
    payments.filter(({ kind }) => kind === 'credit'),
    (payment) => payment.baseAmount,
  );

/** Whether so much more credit takes a customer past their limit. No limit means any amount. */
export const passesCreditLimit = ({ balance, creditLimit }, credit) =>
  creditLimit !== undefined && decimal(balance).plus(credit).gt(creditLimit);
