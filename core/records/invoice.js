import { z } from 'zod';
import * as field from './fields.js';

export const MAX_PAYMENT_LINES = 20;

const paymentSchema = z.object({
  id: field.uuid.optional(),
  invoiceId: field.uuid.optional(),
  methodId: field.code,
  kind: z.enum(field.SALE_TYPES).optional(),
  currencyId: field.code,
  amount: field.amount,
  rate: field.rate,
  baseAmount: field.amount,
  couponSerial: field.code.optional(),
  faceValue: field.amount.optional(),
});

export const invoiceSchema = z.object({
  ...field.recordFields,
  number: field.code,
  shiftId: field.uuid,
  meterId: field.code,
  employeeId: field.code,
  customerId: field.code.optional(),
  qty: field.signedLitres,
  unitPrice: field.price,
  priceInclTax: z.boolean(),
  net: field.amount,
  tax: field.amount,
  total: field.amount,
  state: z
    .enum(['saved', 'voided', 'synced', 'syncError'])
    .default('saved')
    .transform((state) => (state === 'voided' ? state : 'saved')),
  createdAt: field.instant,
  // One more than a person can type, for the change.
  payments: z.array(paymentSchema).max(MAX_PAYMENT_LINES + 1),
  productId: field.code.optional(),
  taxRate: field.taxRate.optional(),
  // As they were at the sale, so that a reprint matches the first receipt.
  names: z
    .object({
      company: field.names,
      branch: field.names,
      product: field.names,
      meter: field.names,
      employee: field.names,
      customer: field.names.optional(),
    })
    .optional(),
  // Only on an invoice added afterwards, whose time does not tell which reading it belongs to.
  readingId: field.uuid.optional(),
  reversesId: field.uuid.optional(),
  reason: field.note.optional(),
});
