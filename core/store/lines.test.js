import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decodeLine, encodeLine, joinLines, splitLines } from './lines.js';

const RUNS = { seed: 7, numRuns: 1000 };
const values = fc.jsonValue({ stringUnit: 'binary' }).map((one) => JSON.parse(JSON.stringify(one)));

test('a line is JSON that starts with the CRC-32 of its value', () => {
  assert.equal(encodeLine(123456789), '["cbf43926",123456789]');
});

test('any values come back from their lines, after a trip through bytes', () => {
  const property = fc.property(fc.array(values, { maxLength: 4 }), (written) => {
    const file = Buffer.from(joinLines(written.map(encodeLine))).toString();
    assert.deepEqual(splitLines(file).map(decodeLine), written);
  });
  fc.assert(property, RUNS);
});

test('a line that is cut short, or has any byte changed, is refused', () => {
  const flips = fc.integer({ min: 1, max: 255 });
  const property = fc.property(values, fc.nat(), flips, (value, place, flip) => {
    const bytes = Buffer.from(encodeLine(value));
    const at = place % bytes.length;
    assert.equal(decodeLine(bytes.subarray(0, at).toString()), undefined);
    bytes[at] ^= flip;
    assert.equal(decodeLine(bytes.toString()), undefined);
  });
  fc.assert(property, RUNS);
});

test('text that was never a line is refused', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    assert.equal(decodeLine(text), undefined);
  });
  fc.assert(property, { ...RUNS, examples: [['["00000000",]'], ['\0'.repeat(40)]] });
});
