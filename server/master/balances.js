import { decimal, fixed } from '#core/money.js';

export const moneyPlacesOf = (master, companyId) =>
  master.need('currencies', master.need('companies', companyId).baseCurrencyId).decimals;

/**
 * A customer's row after credit sales of `amount`, which is negative for a reversal. The running
 * total in `creditSales` is how an import tells which sales its balance does not include.
 */
export function withCreditSales(master, customer, amount) {
  const places = moneyPlacesOf(master, customer.companyId);
  const add = (total = 0) => fixed(decimal(total).plus(amount), places);
  return { ...customer, balance: add(customer.balance), creditSales: add(customer.creditSales) };
}
