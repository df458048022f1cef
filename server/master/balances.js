import { decimal, fixed } from '#core/money.js';

/**
 * A customer's row after credit sales of `amount`, which is negative for a reversal. The running
 * total in `creditSales` is how an import tells which sales its balance does not include.
 */
export function withCreditSales(master, customer, amount) {
  const places = master.baseCurrencyOfCompany(customer.companyId).decimals;
  const add = (total = 0) => fixed(decimal(total).plus(amount), places);
  return { ...customer, balance: add(customer.balance), creditSales: add(customer.creditSales) };
}
