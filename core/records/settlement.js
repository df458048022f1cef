import { z } from 'zod';
import * as field from './fields.js';

const MAX_LINES = 200;

const lineSchema = z.object({
  id: field.uuid.optional(),
  settlementId: field.uuid.optional(),
  meterId: field.code,
  qty: field.signedLitres,
  cash: field.amount,
  credit: field.amount,
  coupon: field.amount,
  network: field.amount,
});

export const settlementSchema = z.object({
  ...field.recordFields,
  shiftId: field.uuid,
  employeeId: field.code,
  expectedCash: field.amount,
  countedCash: field.amount,
  difference: field.amount,
  state: z
    .enum(['posted', 'synced'])
    .default('posted')
    .transform(() => 'posted'),
  lines: z.array(lineSchema).max(MAX_LINES),
  postedAt: field.instant.optional(),
});
