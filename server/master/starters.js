import mapValues from 'lodash/mapValues.js';
import { MASTER_SCHEMAS } from '#core/records/master.js';

// What the demo and the spreadsheet template both start from.

export const USUAL_PAYMENT_METHODS = [
  { id: 'cash', kind: 'cash', name: 'Cash', nameAr: 'نقدي' },
  { id: 'network', kind: 'network', name: 'Card', nameAr: 'شبكة' },
  { id: 'credit', kind: 'credit', name: 'Credit', nameAr: 'آجل' },
  { id: 'coupon', kind: 'coupon', name: 'Coupon', nameAr: 'كوبون' },
];

export const calendarYear = (companyId, year) => ({
  id: `${companyId}-${year}`,
  companyId,
  start: `${year}-01-01`,
  end: `${year}-12-31`,
  closed: false,
});

export const parseTables = (tables) =>
  mapValues(tables, (rows, table) => rows.map((row) => MASTER_SCHEMAS[table].parse(row)));
