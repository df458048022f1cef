import assert from 'node:assert/strict';
import { test } from 'node:test';
import { divide, fixed, multiply, sum } from './money.js';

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

test('sums are exact', () => {
  assert.equal(fixed(sum(Array(10).fill('0.1')), 20), '1.00000000000000000000');
});
