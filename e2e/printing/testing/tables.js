import mapValues from 'lodash/mapValues.js';
import { masterTables } from '#core/testing/station.js';

/** The test station with the same `changes[table]` made to every row of a table. */
export const tablesWith = (changes) =>
  mapValues(masterTables, (rows, table) => rows.map((row) => ({ ...row, ...changes[table] })));

export const YEMENI = {
  currencies: { code: 'YER', decimals: 0 },
  products: { price: '1450.000' },
};

const longName = (name) => ({
  name,
  nameEn: name,
  nameAr: 'شركة الشرق الأوسط للصناعات والخدمات البترولية '.repeat(4),
});

export const LONG_NAMES = {
  companies: longName('The Middle Eastern Petroleum Services Company '.repeat(4)),
  branches: longName('KING ABDULAZIZ MOTORWAY WEST '.repeat(6)),
  customers: longName('W'.repeat(200)),
  employees: longName('Mohammed Abdurrahman '.repeat(9)),
  products: longName('Premium unleaded '.repeat(11)),
};
