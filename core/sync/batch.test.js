import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import fc from 'fast-check';
import attempt from 'lodash/attempt.js';
import { StationError } from '../errors.js';
import { decodeLine, encodeLine } from '../store/lines.js';
import { decodeBatch, encodeBatch, MAX_BATCH_RECORDS, MAX_INFLATED_BYTES } from './batch.js';
import { altered, damaged, sampleEntries, SEEDED } from './testing/fuzz.js';

const roundTrip = (entries) => decodeBatch(encodeBatch(entries).bytes).entries;
const contentOf = (entries) => decodeLine(gunzipSync(encodeBatch(entries).bytes).toString());
const bytesOf = (content) => gzipSync(encodeLine(content));

test('real shifts come back exactly, in a fraction of their gzipped JSON', () => {
  for (const pointId of ['p1', 'p4']) {
    const entries = sampleEntries({ pointId, invoiceCount: 300 });
    assert.deepEqual(roundTrip(entries), entries);
    assert.deepEqual(
      contentOf(entries).whole.filter(([, entity]) => entity === 'invoices'),
      [],
    );
    assert.ok(encodeBatch(entries).bytes.length < gzipSync(JSON.stringify(entries)).length / 1.5);
  }
});

test('a record comes back exactly, however wrong it is', () => {
  const sales = sampleEntries().filter(({ entity }) => entity === 'invoices');
  const wrongSale = fc.oneof(...sales.map(({ record }) => altered(record)));
  const property = fc.property(wrongSale, fc.nat(sales.length), (record, position) => {
    const entries = sales.toSpliced(position, 0, { entity: 'invoices', record });
    assert.deepEqual(roundTrip(entries), entries);
  });
  fc.assert(property, SEEDED);
});

test('damaged bytes are refused, or give the same records', () => {
  const entries = sampleEntries();
  const property = fc.property(damaged(encodeBatch(entries).bytes), (bytes) => {
    const result = attempt(decodeBatch, bytes);
    if (result instanceof Error) assert.equal(result.code, 'batchDamaged');
    else assert.deepEqual(result.entries, entries);
  });
  fc.assert(property, SEEDED);
});

test('content made by hand gives records or a refusal, and nothing else', () => {
  const property = fc.property(altered(contentOf(sampleEntries().slice(0, 15))), (content) => {
    const result = attempt(decodeBatch, bytesOf(content));
    if (result instanceof Error) assert.ok(result instanceof StationError);
    else assert.ok(result.entries.every(({ record }) => record.constructor === Object));
  });
  fc.assert(property, SEEDED);
});

test('the digest tells batches apart, and is the same at both ends', () => {
  const entries = sampleEntries();
  const { bytes, digest } = encodeBatch(entries);
  assert.equal(decodeBatch(bytes).digest, digest);
  assert.notEqual(encodeBatch(entries.slice(1)).digest, digest);
});

test('too many records, or too much once unpacked, are refused', () => {
  const tooLarge = { code: 'batchTooLarge' };
  const sale = sampleEntries().find(({ entity }) => entity === 'invoices');
  assert.throws(() => encodeBatch(Array(MAX_BATCH_RECORDS + 1).fill(sale)), tooLarge);
  assert.throws(() => decodeBatch(gzipSync(Buffer.alloc(MAX_INFLATED_BYTES + 1))), tooLarge);

  const content = contentOf(Array(100).fill(sale));
  content.sales.setting.distinct[0].fields.reason = 'x'.repeat(MAX_INFLATED_BYTES / 100);
  assert.throws(() => decodeBatch(bytesOf(content)), tooLarge);
});

test('a newer version of the format is named as the cause', () => {
  const bytes = bytesOf({ ...contentOf([]), version: 2 });
  assert.throws(() => decodeBatch(bytes), { code: 'batchTooNew' });
});
