import fc from 'fast-check';
import { indexMaster } from '../../master.js';
import { masterTables, MORNING_MS } from '../../testing/station.js';
import { createSampler } from '../sampler.js';
import { EVENTFUL_ODDS } from './truth.js';

const changing = (rows, id, change) =>
  rows.map((row) => (row.id === id ? { ...row, ...change } : row));

/** The test chain with prices that exclude tax, and a price and a rate that seldom divide. */
const awkwardTables = {
  ...masterTables,
  companies: changing(masterTables.companies, 'sa', { priceInclTax: false }),
  products: changing(masterTables.products, '91', { price: '19.257' }),
  currencies: changing(masterTables.currencies, 'usd', { rate: '3.751234' }),
};

/** fast-check's arbitrary for what `sampleShift` takes. */
export const shiftPlans = fc.record({
  seed: fc.integer(),
  pointId: fc.constantFrom('p1', 'p2', 'p4'),
  invoiceCount: fc.integer({ min: 0, max: 40 }),
  isAwkward: fc.boolean(),
});

/** One eventful settled shift: `{ master, sheet, story }`. */
export function sampleShift({ seed, pointId, invoiceCount, isAwkward }) {
  const master = indexMaster(isAwkward ? awkwardTables : masterTables);
  const sampler = createSampler({ master, seed, odds: EVENTFUL_ODDS });
  return { master, ...sampler.nextShift({ pointId, openedAt: MORNING_MS, invoiceCount }) };
}
