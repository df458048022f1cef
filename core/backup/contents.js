import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { fail } from '../errors.js';
import * as field from '../records/fields.js';
import { ENTITIES, SCHEMAS } from '../records/index.js';
import { MASTER_SCHEMAS } from '../records/master.js';
import { isForServer, SHEET_TABLES } from '../records/sheet.js';

// A checksum shows that a file is whole, not that this app wrote it. So what it holds is checked
// before it is stored.

const headSchema = z.object({
  createdAt: field.instant,
  settings: z.looseObject({}).optional(),
  master: z.object(mapValues(MASTER_SCHEMAS, (row) => z.array(row))).optional(),
  counts: z.record(field.uuid, z.looseObject({})).optional(),
});

const records = z.array(z.object({ id: field.uuid, shiftId: field.uuid }));

const sheetSchema = z
  .object({
    shift: SCHEMAS.shifts,
    ...Object.fromEntries(SHEET_TABLES.map((table) => [table, records])),
    queue: z.array(z.object({ id: z.string(), entity: z.enum(ENTITIES) })),
  })
  .refine(
    (sheet) =>
      SHEET_TABLES.every((table) => sheet[table].every((one) => one.shiftId === sheet.shift.id)),
    'holds a record of another shift',
  );

const draftSchema = SCHEMAS.invoices.partial().extend({
  state: z.enum(['draft', 'voided']),
  createdAt: field.instant,
  form: z.looseObject({}),
});

function check(schema, value) {
  const [issue] = schema.safeParse(value).error?.issues ?? [];
  if (issue) fail('backupInvalid', { field: issue.path.join('.'), detail: issue.message });
  return value;
}

export const checkHead = (head) => check(headSchema, head);

export const checkSheet = (sheet) => check(sheetSchema, sheet);

export const checkRecord = (entity, record) =>
  check(isForServer(entity, record) ? SCHEMAS[entity] : draftSchema, record);
