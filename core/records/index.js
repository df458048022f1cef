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

const isLeftOut = (key, item) => item === null || item === undefined || key === '__proto__';

function isNested(value, depth) {
  if (typeof value !== 'object' || value === null) return false;
  if (depth > MAX_NESTING) fail('invalidRecord', { field: 'record', detail: 'nested too deeply' });
  return true;
}

function hasBlanks(value, depth = 0) {
  if (!isNested(value, depth)) return false;
  for (const key in value) {
    const item = value[key];
    if (isLeftOut(key, item) || hasBlanks(item, depth + 1)) return true;
  }
  return false;
}

/** Drops null and undefined fields, so that equal records are equal after a trip through JSON. */
export function withoutBlanks(value, depth = 0) {
  if (!isNested(value, depth)) return value;
  if (Array.isArray(value)) return value.map((item) => withoutBlanks(item, depth + 1));
  const kept = {};
  for (const key of Object.keys(value)) {
    if (!isLeftOut(key, value[key])) kept[key] = withoutBlanks(value[key], depth + 1);
  }
  return kept;
}

/** A record with these fields. One that has them already stays itself, and so is quick to compare. */
export function withFields(record, fields) {
  for (const key in fields) if (record[key] !== fields[key]) return { ...record, ...fields };
  return record;
}

/** Checks a value against a schema, and refuses it by naming the first field that is wrong. */
export function parseWith(schema, body) {
  const { data, error } = schema.safeParse(hasBlanks(body) ? withoutBlanks(body) : body);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  return fail('invalidRecord', { field: path.join('.') || 'record', detail: message });
}

export const parseRecord = (entity, body) => parseWith(SCHEMAS[entity], body);
