import { fixed, sum } from '../money.js';
import { SALE_TYPES } from '../records/fields.js';

export const totalOf = (items, field, places) =>
  fixed(
    sum(items, (item) => item[field]),
    places,
  );

export const totalsOf = (items, fields, places) =>
  Object.fromEntries(fields.map((field) => [field, totalOf(items, field, places)]));

export const bySaleType = (valueOf) =>
  Object.fromEntries(SALE_TYPES.map((kind) => [kind, valueOf(kind)]));
