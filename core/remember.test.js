import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { remembering } from './remember.js';
import { priceByAmount, priceByQty } from './sales/pricing.js';

test('a result is kept for a while, and not for ever', () => {
  const boxed = remembering((value) => ({ value }));
  const first = boxed('a');
  assert.equal(boxed('a'), first);
  times(50_000, boxed);
  assert.notEqual(boxed('a'), first);
  assert.deepEqual(boxed('a'), first);
});

test('a remembered price is never given for another tariff or currency', () => {
  const tariff = { unitPrice: '2.330', taxRate: '0.15', priceInclTax: true };
  const changes = [{}, { unitPrice: '2.180' }, { taxRate: '0.05' }, { priceInclTax: false }];
  for (const price of [priceByQty, priceByAmount]) {
    const priced = [2, 3].flatMap((places) =>
      changes.map((change) => JSON.stringify(price('50', { ...tariff, ...change }, places))),
    );
    assert.equal(new Set(priced).size, priced.length);
  }
});
