import findLast from 'lodash/findLast.js';
import { decimal, litres } from '../../money.js';
import { newRecord, putAndQueue, revisedRecord } from '../../phone/phone.js';
import { isRunning, meteredQty, stretchesOf } from '../../shifts/meters.js';
import { isUnproven } from '../queue.js';
import { joinedIdOf } from './litres.js';

const holdsTest = (reading, testQty) =>
  isRunning(reading) || decimal(testQty).lte(meteredQty(reading));

/** Test litres stay with their reading, or else go to the newest one that ran so many. */
function placeTestLitres(phone, second, readings) {
  for (const tested of second.readings.filter(({ testQty }) => testQty)) {
    const copy = readings.get(joinedIdOf(tested.id));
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
  const written = [
    ...revised.map(({ reading, changes }) => revisedRecord(phone, reading, changes)),
    ...ended,
    ...added.map(({ revision, baseRevision, edits, testQty, ...reading }) =>
      newRecord(phone, { ...reading, shiftId: home.shift.id }),
    ),
  ];
  const readings = new Map([...before, ...written].map((reading) => [reading.id, reading]));
  placeTestLitres(phone, second, readings);
  for (const reading of readings.values()) {
    if (!before.includes(reading)) putAndQueue(phone, tx, 'readings', reading);
  }
  return [...readings.values()];
}

/** A shift that followed the second now follows `home`, so that a corrected closing reaches it. */
export async function relinkFollowers(phone, tx, { second, home }, readings) {
  const relink = (entity, record, changes) =>
    putAndQueue(phone, tx, entity, revisedRecord(phone, record, changes));
  const isOwn = (entity, record) => !isUnproven(phone.store, entity, record);
  const followers = phone.store.shifts().filter((one) => one.previousShiftId === second.shift.id);

  for (const shift of followers.filter((one) => isOwn('shifts', one))) {
    relink('shifts', shift, { previousShiftId: home.shift.id });
    for (const reading of (await phone.store.loadSheet(shift.id)).readings) {
      const previous = findLast(stretchesOf(readings, reading.meterId), {
        closing: reading.opening,
      });
      const followedSecond = second.readings.some(({ id }) => id === reading.previousId);
      if (followedSecond && previous && isOwn('readings', reading)) {
        relink('readings', reading, { previousId: previous.id });
      }
    }
  }
}
