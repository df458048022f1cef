import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decimal } from '../money.js';
import { meteredQty, stretchesOf } from '../shifts/meters.js';
import { master, MORNING_MS } from '../testing/station.js';
import { DAY_MS } from '../time.js';
import { createSampler } from './sampler.js';
import { sampleShift, shiftPlans } from './testing/shifts.js';

function sheetsOf(seed, invoiceCounts) {
  const sampler = createSampler({ master, seed });
  return invoiceCounts.map(
    (invoiceCount, day) =>
      sampler.nextShift({ pointId: 'p1', openedAt: MORNING_MS + day * DAY_MS, invoiceCount }).sheet,
  );
}

test('a seed gives the same shifts again, and another seed others', () => {
  assert.deepEqual(sheetsOf(7, [20, 20]), sheetsOf(7, [20, 20]));
  assert.notDeepEqual(sheetsOf(7, [20]), sheetsOf(8, [20]));
});

test('a shift follows the last one at its point, and invoice numbers run on', () => {
  const [first, second] = sheetsOf(1, [30, 5]);
  assert.equal(second.shift.previousShiftId, first.shift.id);
  assert.equal(second.invoices[0].number, 'D00-0031');
  for (const meterId of ['m1', 'm2']) {
    assert.equal(
      second.shift.openings[meterId],
      stretchesOf(first.readings, meterId).at(-1).closing,
    );
  }
});

test('a shift has as many invoices as were asked for', () => {
  const hasItsCount = (plan) => sampleShift(plan).sheet.invoices.length === plan.invoiceCount;
  fc.assert(fc.property(shiftPlans, hasItsCount), { seed: 4, numRuns: 40 });
});

test('the readings of a very busy shift stay plausible', () => {
  const [{ readings }] = sheetsOf(1, [5000]);
  assert.ok(readings.every((reading) => decimal(meteredQty(reading)).lt(20_000)));
});
