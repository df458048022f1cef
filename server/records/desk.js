import groupBy from 'lodash/groupBy.js';
import { ENTITIES, shiftIdOf } from '#core/records/index.js';
import { emptySheet } from '#core/records/sheet.js';
import { neighbourShiftIds } from './neighbours.js';
import { mayFinishShift } from './rules/shifts.js';
import { numberKeyOf, putRecords, recordIn, whereAmong } from './table.js';

const KEPT_DIGESTS = 20;
const SMALL_TABLES = ENTITIES.filter((entity) => entity !== 'invoices');

/**
 * The desk holds the stored records that one transaction works with, and what it makes of them.
 * Rules read and write it without a query, so a batch costs a few statements whatever its size.
 */
export function createDesk() {
  const held = new Map();
  const sheets = new Map();
  const changed = new Set();
  const numbers = new Set();

  function hold(entity, record, digests = []) {
    const shiftId = shiftIdOf(entity, record);
    if (!sheets.has(shiftId)) sheets.set(shiftId, emptySheet());
    const sheet = sheets.get(shiftId);
    const entry = held.get(record.id) ?? { entity, digests };
    if (entity === 'shifts') sheet.shift = record;
    else if (entry.record) sheet[entity][sheet[entity].indexOf(entry.record)] = record;
    else sheet[entity].push(record);
    entry.record = record;
    held.set(record.id, entry);
    return entry;
  }

  const hasNumber = (number) => numbers.has(numberKeyOf(number));

  return {
    find: (id) => held.get(id),
    sheet: (shiftId) => sheets.get(shiftId),
    sheetsAt: (pointId) => [...sheets.values()].filter(({ shift }) => shift.pointId === pointId),
    changes: () => [...changed],
    hasNumber,

    holdRows(rows) {
      for (const row of rows) {
        if (!held.has(row.id)) hold(row.entity, recordIn(row), row.digests?.split(' '));
      }
    },

    holdNumbers(rows) {
      for (const { number } of rows) numbers.add(number);
    },

    put(entity, record, digest) {
      const entry = hold(entity, record);
      if (digest) entry.digests = [...entry.digests, digest].slice(-KEPT_DIGESTS);
      if (entity === 'invoices' && !hasNumber(record.number)) {
        entry.number = numberKeyOf(record.number);
        numbers.add(entry.number);
      }
      changed.add(entry);
    },
  };
}

async function neighboursOf(trx, master, desk, sends) {
  const metered = sends.filter(({ entity }) => entity === 'shifts' || entity === 'readings');
  const byShift = groupBy(metered, 'shiftId');
  const found = [];
  for (const [shiftId, own] of Object.entries(byShift)) {
    const { shifts = [], readings = [] } = groupBy(own, 'entity');
    const shift = desk.sheet(shiftId)?.shift ?? shifts[0]?.record;
    const records = readings.map(({ record }) => record);
    if (shift) found.push(await neighbourShiftIds(trx, { master, desk }, shift, records));
  }
  return found.flat();
}

function needsInvoices({ entity, shiftId, record }, desk) {
  const mayBeSettled =
    mayFinishShift(entity, record) && desk.sheet(shiftId)?.settlements.length > 0;
  return entity === 'settlements' || record.reversesId || mayBeSettled;
}

/** A desk for what was sent. Its sheets have their invoices only where a rule needs those. */
export async function openDesk(trx, master, sends) {
  const desk = createDesk();
  const rows = trx.selectFrom('records').select(['id', 'entity', 'shiftId', 'digests', 'body']);
  const shiftIdsOf = (some) => some.map(({ shiftId }) => shiftId);
  const parsed = sends.filter(({ record }) => record);

  const ids = [...parsed.map(({ id }) => id), ...shiftIdsOf(sends)];
  const stored = await whereAmong(rows, 'id', ids);
  desk.holdRows(stored);

  const neighbours = await neighboursOf(trx, master, desk, parsed);
  const shiftIds = [...shiftIdsOf(stored), ...neighbours];
  desk.holdRows(await whereAmong(rows.where('entity', 'in', SMALL_TABLES), 'shiftId', shiftIds));

  const counting = parsed.filter((send) => needsInvoices(send, desk));
  const invoices = rows.where('entity', '=', 'invoices');
  desk.holdRows(await whereAmong(invoices, 'shiftId', shiftIdsOf(counting)));

  const numbers = parsed.map(({ record }) => record.number && numberKeyOf(record.number));
  desk.holdNumbers(await whereAmong(trx.selectFrom('records').select('number'), 'number', numbers));
  return desk;
}

export const saveDesk = (trx, desk) =>
  putRecords(
    trx,
    desk.changes(),
    ({ entity, record }) => desk.sheet(shiftIdOf(entity, record)).shift,
  );
