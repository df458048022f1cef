import { fail } from './errors.js';
import { decimal, fixed } from './money.js';

export const MAX_WHOLE_DIGITS = 12;
const MAX_TYPED_LENGTH = 40;

const EASTERN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DIRECTION_MARK = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const GROUP_ONLY_MARK = /[\s\u066C'\u2019]/g;
const SHAPE = /^([-+]?)([\d.,_\u066B]*\d[.,\u066B]?)$/;
const WHOLE = /^(?:\d*|[1-9]\d{0,2}([.,_])\d{3}(?:\1\d{3})*)$/;

/** Arabic and Persian digits as Latin ones, without the marks that copied text carries. */
export const latinDigits = (text) =>
  text.replace(DIRECTION_MARK, '').replace(EASTERN_DIGIT, (digit) => digit.charCodeAt(0) % 16);

export const isBlank = (text) => latinDigits(String(text ?? '')).trim() === '';

const ungrouped = (digits) => (WHOLE.test(digits) ? digits.replace(/\D/g, '') || '0' : null);

function withFraction(digits) {
  const [, whole, mark, fraction] = /^(.*)([.,\u066B])(\d*)$/.exec(digits) ?? [];
  if (!mark || whole.includes(mark) || ungrouped(whole) === null) return null;
  return { mark, value: `${ungrouped(whole)}.${fraction || '0'}` };
}

const inPlaces = (value, places) =>
  value.eq(fixed(value, places)) ? fixed(value, places) : fail('tooManyDecimals', { places });

function magnitudeOf(digits, places, typed) {
  const whole = ungrouped(digits);
  const fractional = withFraction(digits);
  if (!fractional) return whole ?? fail('notANumber', { value: typed });
  if (whole === null) return fractional.value;
  // Only "1.250" and "1,250" are left. Each has its usual meaning where the field bears that out.
  if (fractional.mark === '.' && places >= 3) return fractional.value;
  if (fractional.mark === ',' && places < 3) return whole;
  const other = inPlaces(decimal(fractional.value), places);
  return fail('ambiguousNumber', { value: typed, whole, fractional: other });
}

/** Reads a number as people type it, and gives it with exactly `places` decimals. */
export function parseNumber(text, { places, signed = false, positive = false }) {
  if (isBlank(text)) fail('required');
  const typed = latinDigits(String(text)).trim();
  if (typed.length > MAX_TYPED_LENGTH) fail('numberTooLarge');
  const [, sign, digits] =
    SHAPE.exec(
      typed.replace(GROUP_ONLY_MARK, '_').replaceAll('\u060C', ',').replace('\u2212', '-'),
    ) ?? fail('notANumber', { value: typed });

  const magnitude = decimal(magnitudeOf(digits, places, typed));
  const value = sign === '-' ? magnitude.neg() : magnitude;
  if (magnitude.gte(`1e${MAX_WHOLE_DIGITS}`)) fail('numberTooLarge');
  if (positive && value.lte(0)) fail('mustBePositive');
  if (!signed && value.lt(0)) fail('mustNotBeNegative');
  return inPlaces(value, places);
}
