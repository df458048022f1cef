import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decimal, divide, fixed, isZero, multiply, negate, sum } from './money.js';

test('halves round away from zero, where floats would not', () => {
  assert.equal(multiply('4.5', '2.33', 2), '10.49');
  assert.equal(multiply('-4.5', '2.33', 2), '-10.49');
  assert.equal(fixed('1.005', 2), '1.01');
});

test('a quotient is rounded once', () => {
  assert.equal(divide('0.0449999999999999999999999', 1, 2), '0.04');
  assert.equal(divide('-1', '8', 2), '-0.13');
});

test('nothing is ever minus zero', () => {
  assert.equal(fixed('-0.004', 2), '0.00');
});

test('what is read off a figure’s text agrees with arithmetic', () => {
  const figures = fc.stringMatching(/^-?[0159]{1,3}(\.[0459]{1,4})?(e-?[12])?$/);
  fc.assert(
    fc.property(figures, fc.constantFrom(0, 2, 3), (text, places) => {
      const value = decimal(text);
      assert.equal(isZero(text), value.eq(0));
      assert.equal(negate(text, places), fixed(value.neg(), places));
      assert.equal(multiply(text, '1.000000', places), fixed(value, places));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('sums are exact', () => {
  assert.equal(fixed(sum(Array(10).fill('0.1')), 20), '1.00000000000000000000');
});
