import { Gunzip, gzipSync, strFromU8, strToU8 } from 'fflate';
import { NIL, v5 } from 'uuid';
import { z } from 'zod';
import { fail, StationError } from '../errors.js';
import { ENTITIES } from '../records/index.js';
import { decodeLine, encodeLine } from '../store/lines.js';
import { packRows, repeatedLength, unpackRows } from './columns.js';
import { invoiceOfRow, rowOfInvoice } from './saleRow.js';

const FORMAT = 'fuel-station-batch';
const VERSION = 1;
const MEGABYTE = 1024 * 1024;
// Deflate expands at most about a thousandfold, so one step cannot pass the limit by much.
const INFLATE_STEP_BYTES = 4096;

export const MAX_BATCH_RECORDS = 1_000;
export const MAX_BATCH_BYTES = 2 * MEGABYTE;
export const MAX_INFLATED_BYTES = 16 * MEGABYTE;

const contentSchema = z.object({
  count: z.int().min(0),
  // `[position, entity, record]` for whatever is not among the sales.
  whole: z.array(z.tuple([z.int().min(0), z.enum(ENTITIES), z.looseObject({})])),
});

const digestOf = (bytes) => v5(bytes, NIL);

function requireWithin(amount, limit, maxRecords) {
  if (amount > limit) {
    fail('batchTooLarge', { records: maxRecords, megabytes: MAX_INFLATED_BYTES / MEGABYTE });
  }
}

/** Packs `[{ entity, record }]` as `{ bytes, digest }`. Any JSON record comes back exactly. */
export function encodeBatch(entries, maxRecords = MAX_BATCH_RECORDS) {
  requireWithin(entries.length, maxRecords, maxRecords);
  const rows = [];
  const whole = [];
  entries.forEach(({ entity, record }, position) => {
    const row = entity === 'invoices' && rowOfInvoice(record);
    if (row) rows.push(row);
    else whole.push([position, entity, record]);
  });
  const sales = packRows(rows);
  const content = { format: FORMAT, version: VERSION, count: entries.length, whole, sales };
  const inflated = strToU8(encodeLine(content));
  requireWithin(inflated.length + repeatedLength(sales), MAX_INFLATED_BYTES, maxRecords);
  const bytes = gzipSync(inflated, { mtime: 0 });
  requireWithin(bytes.length, MAX_BATCH_BYTES, maxRecords);
  return { bytes, digest: digestOf(bytes) };
}

function inflate(bytes, maxRecords) {
  const chunks = [];
  let length = 0;
  const stream = new Gunzip((chunk) => {
    chunks.push([chunk, length]);
    length += chunk.length;
    requireWithin(length, MAX_INFLATED_BYTES, maxRecords);
  });
  for (let start = 0; start < bytes.length; start += INFLATE_STEP_BYTES) {
    const end = start + INFLATE_STEP_BYTES;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
  }
  const inflated = new Uint8Array(length);
  for (const [chunk, offset] of chunks) inflated.set(chunk, offset);
  return inflated;
}

function readEntries(bytes, maxRecords) {
  requireWithin(bytes.length, MAX_BATCH_BYTES, maxRecords);
  const inflated = inflate(bytes, maxRecords);
  const content = decodeLine(strFromU8(inflated));
  if (content.format !== FORMAT) fail('batchDamaged');
  if (content.version !== VERSION) fail('batchTooNew');
  const { count, whole, sales } = content;
  requireWithin(Math.max(count, whole.length), maxRecords, maxRecords);
  requireWithin(inflated.length + repeatedLength(sales), MAX_INFLATED_BYTES, maxRecords);
  contentSchema.parse(content);
  if (whole.length + sales.typed.length !== count) fail('batchDamaged');

  const rows = unpackRows(sales, sales.typed.length);
  const entries = rows.map((row) => ({ entity: 'invoices', record: invoiceOfRow(row) }));
  for (const [position, entity, record] of whole) entries.splice(position, 0, { entity, record });
  return entries;
}

/** Gives `{ entries, digest }`. The records have yet to be checked. */
export function decodeBatch(bytes, maxRecords = MAX_BATCH_RECORDS) {
  try {
    return { entries: readEntries(bytes, maxRecords), digest: digestOf(bytes) };
  } catch (error) {
    throw error instanceof StationError ? error : new StationError('batchDamaged');
  }
}
