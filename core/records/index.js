import { fail } from '../errors.js';
import { invoiceSchema } from './invoice.js';
import { settlementSchema } from './settlement.js';
import { movementSchema, readingSchema, shiftSchema, signOffSchema } from './shift.js';

const MAX_NESTING = 10;

/** Every synced table, parents first. */
export const SCHEMAS = {
  shifts: shiftSchema,
  readings: readingSchema,
  invoices: invoiceSchema,
  movements: movementSchema,
  signOffs: signOffSchema,
  settlements: settlementSchema,
};

export const ENTITIES = Object.keys(SCHEMAS);

export const shiftIdOf = (entity, record) => (entity === 'shifts' ? record.id : record.shiftId);

/** Drops null and undefined fields, so that equal records are equal after a trip through JSON. */
export function withoutBlanks(value, depth = 0) {
  if (typeof value !== 'object' || value === null) return value;
  if (depth > MAX_NESTING) fail('invalidRecord', { field: 'record', detail: 'nested too deeply' });
  if (Array.isArray(value)) return value.map((item) => withoutBlanks(item, depth + 1));
  const kept = {};
  for (const key of Object.keys(value)) {
    const item = value[key];
    if (item === null || item === undefined || key === '__proto__') continue;
    kept[key] = withoutBlanks(item, depth + 1);
  }
  return kept;
}

/** Checks a value against a schema, and refuses it by naming the first field that is wrong. */
export function parseWith(schema, body) {
  const { data, error } = schema.safeParse(withoutBlanks(body));
  if (!error) return data;
  const [{ path, message }] = error.issues;
  return fail('invalidRecord', { field: path.join('.') || 'record', detail: message });
}

export const parseRecord = (entity, body) => parseWith(SCHEMAS[entity], body);
