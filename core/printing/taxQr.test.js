import assert from 'node:assert/strict';
import { test } from 'node:test';
import { taxQrText } from './taxQr.js';

const INVOICE = {
  seller: 'Bobs Records',
  vatNumber: '310122393500003',
  issuedAt: '2022-04-25T15:30:00.000Z',
  total: '1000.00',
  tax: '150.00',
};

function valuesIn(text) {
  const values = [];
  for (let rest = Buffer.from(text, 'base64'); rest.length > 0; rest = rest.subarray(2 + rest[1])) {
    assert.equal(rest[0], values.length + 1);
    values.push(new TextDecoder('utf-8', { fatal: true }).decode(rest.subarray(2, 2 + rest[1])));
  }
  return values;
}

test('the tax authority’s example gives its QR code', () => {
  assert.equal(
    taxQrText(INVOICE),
    'AQxCb2JzIFJlY29yZHMCDzMxMDEyMjM5MzUwMDAwMwMUMjAyMi0wNC0yNVQxNTozMDowMFoEBzEwMDAuMDAFBjE1MC4wMA==',
  );
});

test('a seller’s name is counted in bytes, and past 127 is cut between characters', () => {
  for (const [seller, kept] of [
    ['وقود نجد', 'وقود نجد'],
    ['x'.repeat(127), 'x'.repeat(127)],
    ['و'.repeat(100), 'و'.repeat(63)],
    ['🚚'.repeat(40), '🚚'.repeat(31)],
  ]) {
    const values = [kept, INVOICE.vatNumber, '2022-04-25T15:30:00Z', '1000.00', '150.00'];
    assert.deepEqual(valuesIn(taxQrText({ ...INVOICE, seller })), values);
  }
});
