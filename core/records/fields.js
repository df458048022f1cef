import { z } from 'zod';
import { decimal, fixed, LITRE_PLACES, PRICE_PLACES, plain, RATE_PLACES } from '../money.js';
import { MAX_WHOLE_DIGITS } from '../numbers.js';
import { MAX_NOTE_LENGTH } from '../text.js';
import { timestamp } from '../time.js';

export const SALE_TYPES = ['cash', 'credit', 'coupon', 'network'];
export const MAX_CODE_LENGTH = 64;
const MAX_EDITS = 200;

const DECIMAL = new RegExp(`^-?\\d{1,${MAX_WHOLE_DIGITS}}(\\.\\d{1,20})?$`);
const ENDS_AS_TIMESTAMP = /\.\d{3}Z$/;

/** A decimal as text. Money gets its places from its currency, when its record is checked. */
export const amount = z
  .union([z.string(), z.number()], 'expected a decimal')
  .transform(String)
  .pipe(z.string().regex(DECIMAL, 'expected a decimal such as 23.30'));

const unsigned = amount.refine((text) => !text.startsWith('-'), 'cannot be negative');
const withPlaces = (schema, places) => schema.transform((text) => fixed(text, places));
const aboveZero = (schema) => schema.refine((text) => /[1-9]/.test(text), 'must be above zero');

export const unsignedAmount = unsigned;
export const signedLitres = withPlaces(amount, LITRE_PLACES);
export const meterValue = withPlaces(unsigned, LITRE_PLACES);
export const meterMaximum = aboveZero(meterValue);
export const price = aboveZero(withPlaces(unsigned, PRICE_PLACES));
export const rate = aboveZero(withPlaces(unsigned, RATE_PLACES));
export const taxRate = unsigned
  .transform(plain)
  .refine((text) => decimal(text).lt(1), 'expected a fraction such as 0.15');

export const uuid = z.guid('expected a uuid').toLowerCase();
export const code = z
  .string()
  .min(1)
  .max(MAX_CODE_LENGTH)
  .regex(/^[ -\uFFFF]*$/, 'holds a control character');
export const name = z.string().min(1).max(200);
export const names = z.object({ en: name, ar: name });
export const note = z.string().max(MAX_NOTE_LENGTH);
export const date = z.iso.date('expected a date such as 2027-01-05');
export const instant = z.iso
  .datetime({ offset: true, error: 'expected a time such as 2027-01-05T06:00:00+03:00' })
  .transform((text) => (ENDS_AS_TIMESTAMP.test(text) ? text : timestamp(text)));

/** Who changed a record, when and why, with the values that the change replaced. */
const edit = z.object({
  revision: z.int().min(2),
  by: name,
  at: instant,
  reason: note.optional(),
  changed: z.array(code).max(50),
  was: z.record(code, z.unknown()),
});

/** What every synced record carries beside its own fields. */
export const recordFields = {
  id: uuid,
  revision: z.int().min(1).max(1_000_000).default(1),
  baseRevision: z.int().min(0).optional(),
  edits: z.array(edit).max(MAX_EDITS).optional(),
  authorId: code.optional(),
  deviceCode: code.optional(),
  // An admin's fix for a record whose fiscal year has closed: the date to post it on.
  postOn: date.optional(),
  // Set by the server on a record that it took with a doubt, such as an old price.
  flags: z.array(code).max(20).optional(),
};
