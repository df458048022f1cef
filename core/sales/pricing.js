import { decimal, divide, fixed, LITRE_PLACES, litres, multiply } from '../money.js';
import { remembering } from '../remember.js';

// A tariff is `{ unitPrice, taxRate, priceInclTax }`. Readings and invoices each carry theirs.

export const tariffOf = ({ unitPrice, taxRate, priceInclTax }) => ({
  unitPrice,
  taxRate,
  priceInclTax,
});

const grossFactor = remembering((taxRate) => decimal(taxRate).plus(1));

const figures = (qty, net, total, places) =>
  Object.freeze({ qty: litres(qty), net, tax: fixed(decimal(total).minus(net), places), total });

// Round amounts recur, and a sale is priced as it is unpacked and again as it is checked.
const saleKeyOf = (typed, { unitPrice, taxRate, priceInclTax }, places) =>
  `${typed} ${unitPrice} ${taxRate} ${Boolean(priceInclTax)} ${places}`;

const netOf = (total, taxRate, places) => divide(total, grossFactor(taxRate), places);

/** `{ qty, net, tax, total }` for so many litres. */
export const priceByQty = remembering((qty, { unitPrice, taxRate, priceInclTax }, places) => {
  const value = multiply(qty, unitPrice, places);
  return priceInclTax
    ? figures(qty, netOf(value, taxRate, places), value, places)
    : figures(qty, value, multiply(value, grossFactor(taxRate), places), places);
}, saleKeyOf);

/** The same for what the customer pays. That amount is kept, and the litres follow from it. */
export const priceByAmount = remembering((amount, { unitPrice, taxRate, priceInclTax }, places) => {
  const total = fixed(amount, places);
  const grossPrice = priceInclTax ? unitPrice : grossFactor(taxRate).times(unitPrice);
  const qty = divide(total, grossPrice, LITRE_PLACES);
  return figures(qty, netOf(total, taxRate, places), total, places);
}, saleKeyOf);
