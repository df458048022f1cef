import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { StationError } from './errors.js';
import { decimal } from './money.js';
import { latinDigits, parseNumber } from './numbers.js';
import { REASONS } from './reasons/index.js';

const READ = [
  ['12.5', 3, '12.500'],
  ['12,5', 3, '12.500'],
  ['١٢٫٥', 3, '12.500'],
  ['١٢،٥', 3, '12.500'],
  ['۱۲٫۵', 3, '12.500'],
  ['\u200F 12 ', 2, '12.00'],
  ['.5', 2, '0.50'],
  ['12.', 2, '12.00'],
  ['0,125', 3, '0.125'],
  ['0001120', 3, '1120.000'],
  ['1,250', 2, '1250.00'],
  ['1.250', 3, '1.250'],
  ['١٠٢٬٧٠٠', 3, '102700.000'],
  ['102 700,5', 3, '102700.500'],
  ['1,234.5', 3, '1234.500'],
  ['1.234,5', 3, '1234.500'],
  ['1,234,567', 3, '1234567.000'],
  ['1234,567', 3, '1234.567'],
];

const REFUSED = [
  ['', 2, 'required'],
  ['  ', 2, 'required'],
  [undefined, 2, 'required'],
  ['ten', 2, 'notANumber'],
  ['1e3', 2, 'notANumber'],
  ['.', 2, 'notANumber'],
  ['1.2.3', 2, 'notANumber'],
  ['12 5', 2, 'notANumber'],
  ['102,700', 3, 'ambiguousNumber'],
  ['1.250', 2, 'ambiguousNumber'],
  ['2.000', 0, 'ambiguousNumber'],
  ['1.2345', 3, 'tooManyDecimals'],
  ['-5', 2, 'mustNotBeNegative'],
  ['1000000000000', 2, 'numberTooLarge'],
  ['1'.repeat(100_000), 2, 'numberTooLarge'],
];

test('numbers are read as people type them', () => {
  for (const [text, places, value] of READ)
    assert.equal(parseNumber(text, { places }), value, text);
});

test('anything else is refused with its cause', () => {
  for (const [text, places, code] of REFUSED) {
    assert.throws(() => parseNumber(text, { places }), { code }, text);
  }
  assert.throws(() => parseNumber('0', { places: 2, positive: true }), { code: 'mustBePositive' });
});

function readOrRefuse(text, options) {
  try {
    return { value: parseNumber(text, options) };
  } catch (error) {
    assert.ok(error instanceof StationError && REASONS[error.code], error);
    return { code: error.code };
  }
}

test('a number written for any locale is read rightly or called ambiguous', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG', 'fa-IR');
  const property = fc.property(fc.nat(2e9), fc.nat(3), locales, (units, shift, locale) => {
    const number = decimal(`${units}e-${shift}`);
    const { value, code } = readOrRefuse(number.toNumber().toLocaleString(locale), { places: 3 });
    // A lone dot is always the decimal point, as on every meter and receipt.
    const loneGroupDot = locale === 'de-DE' && number.mod(1).eq(0) && number.lt(1e6);
    assert.ok(code === 'ambiguousNumber' || number.eq(value) || loneGroupDot);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('any text gives a number with the same digits, or a clear refusal', () => {
  const unit = fc.constantFrom(...'0159٠٣۷.,٫٬، -+e_x\u200F\n');
  const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const property = fc.property(fc.string({ unit, maxLength: 9 }), (text) => {
    const { value } = readOrRefuse(text, { places: 3, signed: true });
    if (value) assert.equal(significant(value), significant(latinDigits(text)));
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});
