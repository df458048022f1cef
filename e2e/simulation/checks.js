import assert from 'node:assert/strict';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { decimal, plain, sum } from '#core/money.js';
import { isSold } from '#core/records/sheet.js';
import { entriesOf } from '#core/sync/entries.js';
import { master } from '#core/testing/station.js';
import { changesAfter } from '../../server/records/changes.js';
import { findShiftIds, readSheets } from '../../server/records/sheets.js';

const ON_RECEIPT = ['number', 'employeeId', 'qty', 'total', 'payments'];

/** Gives a check, to run after each write, that no record on this server has lost anything. */
export function watchForSetbacks({ db }) {
  const versions = new Map();
  let after = '0';
  return async () => {
    const { entries, position } = await changesAfter(db, { after, limit: 10_000 });
    after = position;
    for (const { entity, record } of entries) {
      const was = versions.get(record.id) ?? record;
      const isReopened = record.state === 'open' && was.state !== 'open';
      const keepsClosing = !was.closing || was.closing === record.closing;
      const isNoOlder =
        record.revision > was.revision || (record.revision === was.revision && keepsClosing);
      assert.ok(isNoOlder && !isReopened, `an older copy overwrote ${entity} ${record.id}`);
      versions.set(record.id, record);
    }
  };
}

function checkSales({ receipts }, sheets) {
  const invoices = sheets.flatMap((sheet) => sheet.invoices);
  const byId = groupBy(invoices, 'id');
  for (const receipt of receipts.values()) {
    const fields = receipt.state ? [...ON_RECEIPT, 'state'] : ON_RECEIPT;
    const stored = (byId[receipt.id] ?? []).map((invoice) => pick(invoice, fields));
    assert.deepEqual(
      stored,
      [pick(receipt, fields)],
      `sale ${receipt.number} is not on the server once`,
    );
  }
  const numbers = new Set(invoices.map(({ number }) => number));
  assert.equal(numbers.size, invoices.length, 'two invoices have one number');
}

async function checkPhone({ code, store }, sheets) {
  const stuck = store.queue().map(({ entity, lastError }) => `${entity} ${lastError?.code}`);
  assert.deepEqual(stuck, [], `the queue of ${code} is stuck on ${stuck[0]}`);
  assert.deepEqual(store.damage(), [], `${code} has damaged files`);
  assert.equal(store.shifts().length, sheets.length, `${code} has other shifts than the server`);
  for (const sheet of sheets) {
    const [own, onServer] = [await store.readSheet(sheet.shift.id), sheet].map((copy) =>
      keyBy(entriesOf(copy), 'record.id'),
    );
    assert.deepEqual(own, onServer, `${code} disagrees with the server on shift ${sheet.shift.id}`);
  }
}

/** Each meter's readings run from its first value on, with no litre left out or claimed twice. */
function checkMeters(sheets) {
  const readings = sheets.flatMap((sheet) => sheet.readings);
  assert.ok(
    readings.every(({ closing }) => closing),
    'a reading could not be closed',
  );
  const pumping = readings.filter(({ opening, closing }) => opening !== closing);
  for (const [meterId, own] of Object.entries(groupBy(pumping, 'meterId'))) {
    let reached = master.get('meters', meterId).lastReading;
    for (const { opening, closing } of sortBy(own, ({ opening }) => Number(opening))) {
      const fault = decimal(opening).lt(reached) ? 'counted twice' : 'in no shift';
      assert.equal(opening, reached, `litres of ${meterId} are ${fault}, at ${opening}`);
      reached = closing;
    }
  }
}

function checkBooks({ shift, readings, invoices, settlements }, entries = []) {
  const total = (lines, field) => plain(sum(lines, (line) => line[field] ?? 0));
  const lines = groupBy(
    entries.flatMap((entry) => entry.lines),
    'job',
  );
  const bySource = groupBy(entries, 'source');
  for (const entry of entries) {
    assert.equal(total(entry.lines, 'amount'), '0', `entry ${entry.reference} does not balance`);
  }
  for (const invoice of invoices) {
    const times = bySource[invoice.id]?.length ?? 0;
    assert.equal(
      times,
      Number(isSold(invoice)),
      `sale ${invoice.number} is in the books ${times} times`,
    );
  }

  const explained = settlements
    .flatMap((one) => one.lines)
    .filter((line) => line.gapOutcome !== 'meterSales');
  const metered = sum(readings, ({ opening, closing }) => decimal(closing).minus(opening));
  const sold = metered.minus(total(readings, 'testQty')).minus(total(explained, 'gapQty'));
  const booked = total(lines.sales ?? [], 'qty');
  assert.equal(plain(sold.plus(booked)), '0', `shift ${shift.id} has other litres in the books`);
  for (const own of Object.values(groupBy(lines.employeeCash, 'employeeId'))) {
    assert.equal(total(own, 'amount'), '0', `a settled employee of shift ${shift.id} holds cash`);
  }
}

/** What must hold once the faults have stopped. Gives the server's sheets. */
export async function checkOutcome(world) {
  const { db } = world.server;
  const sheets = await readSheets(db, await findShiftIds(db, {}));
  const rows = await db.selectFrom('journalEntries').selectAll().execute();
  const journal = groupBy(
    rows.map((row) => ({ ...row, lines: JSON.parse(row.lines) })),
    'shiftId',
  );

  checkSales(world, sheets);
  for (const phone of world.phones) await checkPhone(phone, sheets);
  checkMeters(sheets);
  for (const sheet of sheets) checkBooks(sheet, journal[sheet.shift.id]);
  return sheets;
}
