import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../time.js';
import { partsOf, periodsIn } from './periods.js';

const YEAR = { start: '2027-01-01', end: '2027-12-31' };

test('the usual periods stay inside the fiscal year', () => {
  assert.deepEqual(periodsIn(YEAR, '2027-01-03').week, { from: '2027-01-01', to: '2027-01-03' });
  const { today, month } = periodsIn(YEAR, '2028-03-10');
  assert.deepEqual([today, month], [undefined, { from: '2027-12-01', to: '2027-12-31' }]);
});

test('a period of any length is a few parts that hold each day once', () => {
  for (const [from, to, count] of [
    ['2027-01-05', '2027-01-05', 1],
    ['2027-01-01', '2027-02-01', 2],
    ['2028-01-01', '2028-12-31', 12],
    ['0002-01-01', '9999-12-31', 12],
  ]) {
    const parts = partsOf({ from, to });
    const starts = [from, ...parts.slice(0, -1).map((part) => addDays(part.to, 1))];
    assert.deepEqual(
      [parts.map((part) => part.from), parts.at(-1).to, parts.length],
      [starts, to, count],
    );
  }
});
