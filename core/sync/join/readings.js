import findLast from 'lodash/findLast.js';
import { decimal, litres } from '../../money.js';
import { newRecord, putAndQueue, revisedRecord } from '../../phone/phone.js';
import { stretchesOf } from '../../shifts/meters.js';
import { holdsTest } from '../dial.js';
import { isUnproven } from '../queue.js';
import { leadingReadings } from './leading.js';
import { copyIdIn } from './litres.js';

/** Test litres stay with their reading, or else go to the newest one that ran so many. */
function placeTestLitres(phone, { second, plan }, readings) {
  for (const tested of second.readings.filter(({ testQty }) => testQty)) {
    const copy = readings.get(copyIdIn(plan, tested.id));
    // Their own phone adds those from a file, and they must be added once.
    if (!copy && isUnproven(phone.store, 'readings', tested)) continue;
    const totalOn = (reading) => litres(decimal(tested.testQty).plus(reading.testQty ?? 0));
    const candidates = [...stretchesOf([...readings.values()], tested.meterId), copy];
    const host = findLast(candidates, (reading) => reading && holdsTest(reading, totalOn(reading)));
    if (host && !copy?.testQty) {
      readings.set(host.id, revisedRecord(phone, host, { testQty: totalOn(host) }));
    }
  }
}

/** Writes a plan's readings into `home`. Gives all of the hosts' readings as they then stand. */
export function joinReadings(phone, tx, { second, hosts, home, plan }) {
  const { added = [], ended = [], revised = [] } = plan;
  const before = hosts.flatMap((host) => host.readings);
  const copies = [
    ...leadingReadings(second, hosts[0]),
    ...added.map(({ sourceId, ...reading }) => ({ ...reading, shiftId: home.shift.id })),
  ];
  const written = [
    ...revised.map(({ reading, changes }) => revisedRecord(phone, reading, changes)),
    ...ended,
    ...copies.map(({ revision, baseRevision, edits, testQty, ...copy }) => newRecord(phone, copy)),
  ];
  const readings = new Map([...before, ...written].map((reading) => [reading.id, reading]));
  placeTestLitres(phone, { second, plan }, readings);
  for (const reading of readings.values()) {
    if (!before.includes(reading)) putAndQueue(phone, tx, 'readings', reading);
  }
  return [...readings.values()];
}

/**
 * A shift that followed the second now follows `home`, so that a corrected closing reaches it.
 * One that does not start where `home` ends keeps its link, and the server judges it by its litres.
 */
export async function relinkFollowers(phone, tx, { second, home }, readings) {
  const atHome = readings.filter(({ shiftId }) => shiftId === home.shift.id);
  const lastOn = (meterId) => stretchesOf(atHome, meterId).at(-1);
  function relink(entity, record, changes) {
    if (isUnproven(phone.store, entity, record)) return;
    putAndQueue(phone, tx, entity, revisedRecord(phone, record, changes));
  }

  const followers = phone.store.shifts().filter((one) => one.previousShiftId === second.shift.id);
  for (const shift of followers) {
    const sheet = await phone.store.loadSheet(shift.id);
    const firsts = sheet.readings.filter(({ startedBy }) => startedBy === 'shift');
    if (!firsts.every(({ meterId, opening }) => lastOn(meterId)?.closing === opening)) continue;
    relink('shifts', shift, { previousShiftId: home.shift.id });
    for (const first of firsts) relink('readings', first, { previousId: lastOn(first.meterId).id });
  }
}
