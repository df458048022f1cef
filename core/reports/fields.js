import { LITRE_PLACES, PRICE_PLACES } from '../money.js';

const FIELDS_BY_UNIT = {
  count: ['invoices', 'settlements'],
  litres: [
    'qty',
    'opening',
    'closing',
    'lastClosing',
    'meteredQty',
    'testQty',
    'invoicedQty',
    'meterSalesQty',
    'gapQty',
    'breakQty',
  ],
  price: ['unitPrice'],
  // In the currency that the row names, so these add up within a row and never across rows.
  rowCurrency: ['amount', 'float', 'drops', 'expenses', 'due', 'drawer', 'drawerDifference'],
};

const PLACES = { count: 0, litres: LITRE_PLACES, price: PRICE_PLACES };

const UNITS = new Map(
  Object.entries(FIELDS_BY_UNIT).flatMap(([unit, fields]) => fields.map((field) => [field, unit])),
);

export const unitOf = (field) => UNITS.get(field) ?? 'baseCurrency';

export const addsAcrossRows = (field) => unitOf(field) !== 'rowCurrency';

export const placesOf = (field, row, { master, base }) =>
  PLACES[unitOf(field)] ??
  (addsAcrossRows(field) ? base : (master.get('currencies', row.currencyId) ?? base)).decimals;
