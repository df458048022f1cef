import { z } from 'zod';
import * as field from '#core/records/fields.js';
import { SCHEMAS } from '#core/records/index.js';
import { PAGE_MARK } from './lists.js';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1000;

// A filter left empty, as in `?shiftId=&from=`, is no filter.
export const filter = (schema) => z.preprocess((text) => text || undefined, schema.optional());

const limit = z.preprocess(
  (text) => text || undefined,
  z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
);

export const idParams = z.object({ id: field.uuid });

export const listQuery = z.object({
  shiftId: filter(field.uuid),
  branchId: filter(field.code),
  pointId: filter(field.code),
  employeeId: filter(field.code),
  from: filter(field.date).describe('The first business date'),
  to: filter(field.date).describe('The last business date'),
  search: filter(field.code.trim()).describe('An invoice’s number, or part of a customer’s name'),
  after: filter(z.string().regex(PAGE_MARK, 'expected the `next` of a page')),
  limit,
});

export const refusalsQuery = z.object({
  branchId: filter(field.code),
  after: filter(z.coerce.number().int().min(1)),
  limit,
});

const anyRecord = z.looseObject({ id: z.string() });

const accepted = z.object({
  id: z.string(),
  outcome: z.enum(['stored', 'same', 'stale']),
  revision: z.int(),
  cursor: z.string(),
  record: anyRecord.optional().describe('The server’s copy, where it differs from what was sent'),
});

const refused = z.object({
  id: z.string().optional(),
  outcome: z.enum(['refused', 'wait', 'conflict']).optional(),
  code: z.string(),
  reason: z.string(),
  params: z.looseObject({}),
  theirs: anyRecord.optional().describe('The stored copy'),
});

export const putSchema = (entity) => ({
  params: idParams,
  body: SCHEMAS[entity].partial({ id: true }),
  response: { 200: accepted, '4xx': refused },
});
