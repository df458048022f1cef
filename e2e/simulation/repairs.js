import minBy from 'lodash/minBy.js';
import { greatest } from '#core/money.js';
import { closeShift } from '#core/phone/closeShift.js';
import { correctReading } from '#core/phone/readings.js';
import { employeeIdsOf, isOpen } from '#core/records/sheet.js';
import { isRunning } from '#core/shifts/meters.js';
import { holdsTest } from '#core/sync/dial.js';
import { applyFix, fixesFor } from '#core/sync/fixes.js';
import { inShiftOrder } from '#core/sync/outbox.js';
import { users } from '#core/testing/station.js';
import { pump, settleEmployee } from './staff.js';

const MAX_ROUNDS = 30;

/** A supervisor at the Sync screen applies one fix: a join if there is any, else a choice of copy. */
export async function fixOne(world, phone, lastResorts = []) {
  const choices = world.dice.pick([['keepMine', 'keepTheirs'], ['keepTheirs']]);
  for (const name of ['joinShift', 'trimReading', ...choices, ...lastResorts]) {
    const item = phone.store
      .queue()
      .filter(({ status }) => status !== 'waiting' || lastResorts.length > 0)
      .find((each) => fixesFor(phone, each).includes(name));
    if (!item) continue;
    const what = `${name} for ${item.lastError.code}`;
    if (await world.attempt(phone, what, () => applyFix(phone, item.id, name))) return true;
  }
  return false;
}

async function sync({ network, watch }, phones) {
  for (const { engine } of phones) watch(engine.syncNow());
  await network.drain();
}

const busyPhones = ({ phones }) => phones.filter(({ store }) => store.queue().length > 0);

/** Goes from phone to phone, syncing and fixing. Gives whether anything was fixed. */
async function fixOnEach(world, lastResorts) {
  let fixes = 0;
  for (const phone of busyPhones(world)) {
    do await sync(world, [phone]);
    while ((await fixOne(world, phone, lastResorts)) && (fixes += 1) < MAX_ROUNDS);
  }
  return fixes > 0;
}

/** A queued settlement may rest on a reading that has since lost a conflict. */
async function countAgain(world, phone) {
  for (const { entityId } of phone.store.queue().filter(({ entity }) => entity === 'settlements')) {
    const { shiftId, employeeId } = phone.store.get('settlements', entityId);
    await world.attempt(phone, 'settle', () =>
      settleEmployee(world, phone, { id: shiftId }, employeeId),
    );
  }
}

async function drainQueues(world) {
  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    if (!(await fixOnEach(world)) && !(await fixOnEach(world, ['discard', 'vouch', 'resend'])))
      return;
  }
}

/** A reading that was left running ends where the meter's next one begins, or else as read. */
function closingFor({ meters }, { id, meterId, opening }, readings) {
  const comesNext = (other) =>
    Number(other.opening) > Number(opening) || Number(other.closing) > Number(opening);
  const later = readings.filter(
    (other) => other.meterId === meterId && other.id !== id && comesNext(other),
  );
  const next = minBy(later, (other) => Number(other.opening));
  return next ? greatest(next.opening, opening).toFixed() : meters[meterId];
}

async function closeOldest(world, phone) {
  const { store } = phone;
  const sheets = await Promise.all(
    inShiftOrder(store.shifts()).map(({ id }) => store.readSheet(id)),
  );
  const sheet = sheets.find(({ shift, readings }) => isOpen(shift) || readings.some(isRunning));
  if (!sheet) return false;
  const all = sheets.flatMap(({ readings }) => readings);
  const closings = {};
  for (const reading of sheet.readings.filter(isRunning)) {
    closings[reading.id] = { closing: closingFor(world, reading, all) };
    if (holdsTest({ ...reading, ...closings[reading.id] }, reading.testQty ?? 0)) continue;
    await correctReading(phone, sheet.shift.id, {
      readingId: reading.id,
      testQty: '',
      reason: 'no test',
    });
  }
  return closeShift(phone, sheet.shift.id, { closings });
}

/** Gives whether anyone was left to settle. */
async function settleAll(world, phone) {
  const settled = [];
  for (const shift of phone.store.shifts()) {
    for (const id of employeeIdsOf(await phone.store.loadSheet(shift.id))) {
      settled.push(await settleEmployee(world, phone, shift, id));
    }
  }
  return settled.some(Boolean);
}

/** The faults stop. A supervisor sees to every phone, then closes and settles every shift. */
export async function windDown(world) {
  for (const phone of world.phones) {
    Object.assign(phone, { isCutOff: false, clockErrorMs: 0 });
    phone.disk.cutPowerAfter(Infinity);
    phone.disk.free();
    await phone.keepRunning();
    await phone.signIn(users.supervisor2);
  }
  await sync(world, world.phones);
  await drainQueues(world);

  const [phone] = world.phones;
  await sync(world, [phone]);
  for (const meterId of Object.keys(world.meters)) pump(world, meterId, 100);
  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    const hasWorked = (await closeOldest(world, phone)) || (await settleAll(world, phone));
    if (!hasWorked && busyPhones(world).length === 0) break;
    if (!hasWorked) for (const busy of busyPhones(world)) await countAgain(world, busy);
    await drainQueues(world);
    await sync(world, [phone]);
  }
  // Twice, since a phone that learns of a closing signs off.
  await sync(world, world.phones);
  await sync(world, world.phones);
}
