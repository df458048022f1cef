import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import * as field from './fields.js';

const MAX_LINES = 200;
const MAX_READINGS = 2000;
const MAX_CURRENCIES = 50;
const MAX_COUNTED_INVOICES = 100_000;

export const SHORTAGE_OUTCOMES = ['charged', 'writtenOff'];

const amounts = (...names) => Object.fromEntries(names.map((name) => [name, field.amount]));

const lineSchema = z.object({
  id: field.uuid.optional(),
  settlementId: field.uuid.optional(),
  meterId: field.code,
  qty: field.signedLitres,
  ...amounts(...field.SALE_TYPES),
  testQty: field.signedLitres.optional(),
  invoicedQty: field.signedLitres.optional(),
  gapQty: field.signedLitres.optional(),
  gapValue: field.amount.optional(),
  gapOutcome: z.enum(['meterSales', 'accepted']).optional(),
  gapReason: field.note.optional(),
});

const saleFigures = { qty: field.signedLitres, ...amounts('net', 'tax', 'total') };

const meterSaleSchema = z.object({
  readingId: field.uuid,
  meterId: field.code,
  productId: field.code,
  unitPrice: field.price,
  ...saleFigures,
  // What was invoiced against the reading by then. Whatever is invoiced beyond it is late.
  invoiced: z.object(saleFigures),
});

const currencySchema = z.object({
  currencyId: field.code,
  rate: field.rate,
  ...amounts('expected', 'float', 'drops', 'expenses', 'due', 'drawer', 'counted', 'difference'),
  ...amounts('dueBase', 'differenceBase'),
  notes: z.record(field.unsignedAmount, z.int().min(1)).optional(),
});

const saleTypeSchema = z.object(
  amounts('invoiced', 'meterSales', 'sales', 'expected', 'counted', 'difference'),
);

const revisions = z.record(field.uuid, z.int().min(1));
const run = z
  .tuple([z.int().min(0), z.int()])
  .refine(([first, last]) => first <= last, 'ends before it starts');
const sizeOf = (runs) => sumBy(Object.values(runs).flat(), ([first, last]) => last - first + 1);

const countedSchema = z.object({
  readings: revisions,
  movements: revisions,
  invoices: revisions,
  invoiceRuns: z
    .record(field.code, z.array(run))
    .refine(
      (runs) => sizeOf(runs) <= MAX_COUNTED_INVOICES,
      `names more than ${MAX_COUNTED_INVOICES} invoices`,
    ),
});

export const settlementSchema = z.object({
  ...field.recordFields,
  shiftId: field.uuid,
  employeeId: field.code,
  // These three are of cash alone. What the employee owes is `netDifference`.
  ...amounts('expectedCash', 'countedCash', 'difference'),
  state: z
    .enum(['posted', 'synced'])
    .default('posted')
    .transform(() => 'posted'),
  lines: z.array(lineSchema).max(MAX_LINES),
  netDifference: field.amount.optional(),
  shortageOutcome: z.enum(SHORTAGE_OUTCOMES).optional(),
  meterSales: z.array(meterSaleSchema).max(MAX_READINGS).optional(),
  types: z.record(z.enum(field.SALE_TYPES), saleTypeSchema).optional(),
  currencies: z.array(currencySchema).max(MAX_CURRENCIES).optional(),
  // Only the totals that were typed. One left out follows the invoices, in a revision too.
  slips: z
    .object({ network: field.unsignedAmount.optional(), coupon: field.unsignedAmount.optional() })
    .optional(),
  counted: countedSchema.optional(),
  postedAt: field.instant.optional(),
  postedBy: field.name.optional(),
  // Why it was revised, from a client that keeps no `edits`.
  reason: field.note.optional(),
});
