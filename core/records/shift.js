import { z } from 'zod';
import * as field from './fields.js';

const MAX_TEAM = 200;

export const shiftSchema = z.object({
  ...field.recordFields,
  branchId: field.code,
  pointId: field.code,
  fiscalYearId: field.code,
  openedAt: field.instant,
  closedAt: field.instant.optional(),
  // `closing` once the meters are read and the point is free, `closed` once everyone is settled.
  state: z
    .enum(['open', 'closing', 'closed', 'synced'])
    .default('open')
    .transform((state) => (state === 'synced' ? 'closed' : state)),
  businessDate: field.date.optional(),
  employeeIds: z.array(field.code).max(MAX_TEAM).optional(),
  // These two let the server tell a point opened twice from a shift that only follows another.
  previousShiftId: field.uuid.optional(),
  openings: z.record(field.code, field.meterValue).optional(),
});

/** One stretch of one meter, by one employee, at one price. */
export const readingSchema = z.object({
  ...field.recordFields,
  shiftId: field.uuid,
  meterId: field.code,
  employeeId: field.code,
  opening: field.meterValue,
  closing: field.meterValue.optional(),
  recordedAt: field.instant,
  closedAt: field.instant.optional(),
  productId: field.code.optional(),
  unitPrice: field.price.optional(),
  // The master data's price at the time, where a supervisor had entered another.
  listPrice: field.price.optional(),
  taxRate: field.taxRate.optional(),
  priceInclTax: z.boolean().optional(),
  maxReading: field.meterMaximum.optional(),
  testQty: field.meterValue.optional(),
  startedBy: z.enum(['shift', 'handover', 'price', 'replacement']).default('shift'),
  previousId: field.uuid.optional(),
  openingReason: field.note.optional(),
  closingReason: field.note.optional(),
});

export const MOVEMENT_KINDS = ['float', 'drop', 'expense'];

export const movementSchema = z.object({
  ...field.recordFields,
  shiftId: field.uuid,
  employeeId: field.code,
  kind: z.enum(MOVEMENT_KINDS),
  currencyId: field.code,
  amount: field.unsignedAmount,
  rate: field.rate.optional(),
  note: field.note.optional(),
  state: z.enum(['saved', 'voided']).default('saved'),
  createdAt: field.instant,
});

/** A phone's part in a shift: `selling` from its first sale, then signed off with its totals. */
export const signOffSchema = z.object({
  ...field.recordFields,
  shiftId: field.uuid,
  deviceCode: field.code,
  deviceName: field.name,
  state: z.enum(['selling', 'signedOff']),
  count: z.int().min(0).optional(),
  total: field.amount.optional(),
  createdAt: field.instant,
});
