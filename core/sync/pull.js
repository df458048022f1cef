import compact from 'lodash/compact.js';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import union from 'lodash/union.js';
import { signOffIfEnded } from '../phone/signOff.js';
import { shiftIdOf } from '../records/index.js';
import { mayEnterBranch } from '../roles.js';
import { entriesOf, fingerprintOf } from './entries.js';
import { coverCredit } from './masterData.js';
import { lostItemFor, takeServerCopy } from './merge.js';
import { countPast } from './numbering.js';
import { placeFor } from './place.js';
import { needsFix, pendingAgain, queueIdOf } from './queue.js';

export const MAX_COMPARED_SHIFTS = 20;
const IDLE_STAMP_MS = 60_000;

async function takeEntries(merging, shiftId, entries) {
  const sheet = await merging.store.loadSheet(shiftId);
  for (const entry of entries) takeServerCopy(merging, entry);
  const shift = entries.find(({ entity }) => entity === 'shifts')?.record;
  if (shift) signOffIfEnded(merging, merging.tx, sheet, shift);
}

async function queueLost({ store, tx, user }, shiftId, serverEntries) {
  const sheet = await store.loadSheet(shiftId);
  const onServer = new Set(serverEntries.map(({ entity, record }) => queueIdOf(entity, record.id)));
  for (const { entity, record } of sheet ? entriesOf(sheet) : []) {
    const id = queueIdOf(entity, record.id);
    if (!onServer.has(id) && !store.queueItem(id)) tx.enqueue(lostItemFor(entity, record, user));
  }
}

// A fix needs the shift that its refusal names, however old that is.
const shiftNamedBy = (item) => (needsFix(item) ? item.lastError.params.shiftId : undefined);

async function compareShifts(link, session, caller, place) {
  const { store, api } = link;
  const { user } = session;
  const asked = place.toCompare.slice(0, MAX_COMPARED_SHIFTS);
  const fingerprints = [];
  for (const id of asked) {
    // Only the server's own copies settle queue items, so those are fetched even if equal.
    const sheet = store.queue().some(({ shiftId }) => shiftId === id)
      ? undefined
      : await store.readSheet(id);
    fingerprints.push({ id, fingerprint: sheet && fingerprintOf(sheet) });
  }
  const { cursor, sheets, missing, postponed } = await api.sheets(caller, fingerprints);
  const arrived = sheets.flatMap(entriesOf);
  await coverCredit(link, session, arrived);

  const toCompare = difference(place.toCompare, difference(asked, postponed));
  await store.commit(async (tx) => {
    const merging = { ...link, tx, user };
    const groundless = store.queue().filter((item) => missing.includes(shiftNamedBy(item)));
    for (const item of groundless) tx.enqueue(pendingAgain(item));
    for (const sheet of sheets) {
      const entries = entriesOf(sheet);
      await queueLost(merging, sheet.shift.id, entries);
      await takeEntries(merging, sheet.shift.id, entries);
    }
    for (const id of missing) await queueLost(merging, id, []);
    countPast(store, tx, arrived);
    place.moveTo(tx, { after: place.after, toCompare }, cursor);
  });
  return { entries: arrived, more: true };
}

async function followFeed(link, session, caller, { after, moveTo }, atOnce) {
  const { store, api, now } = link;
  const { user } = session;
  const { cursor, position, entries, shiftIds, more } = await api.changes(caller, after);
  const isStamped = Math.abs(now() - Date.parse(store.value('lastSyncAt'))) < IDLE_STAMP_MS;
  if (after && entries.length === 0 && isStamped && !atOnce) return { entries, more: false };
  await coverCredit(link, session, entries);

  return store.commit(async (tx) => {
    const held = store.shifts().filter(({ branchId }) => mayEnterBranch(user, branchId));
    const heldIds = held.map(({ id }) => id);
    const byShift = groupBy(entries, ({ entity, record }) => shiftIdOf(entity, record));
    // A few records of a shift would give wrong totals, so an unknown shift is taken whole.
    const unknown = difference(Object.keys(byShift), heldIds);
    const known = difference(Object.keys(byShift), unknown);
    for (const id of known) await takeEntries({ ...link, tx, user }, id, byShift[id]);
    countPast(store, tx, entries);

    const toCompare = after
      ? union(unknown, difference(compact(store.queue().map(shiftNamedBy)), heldIds))
      : union(shiftIds, heldIds);
    moveTo(tx, { after: position, toCompare }, cursor);
    return { entries, more: more || toCompare.length > 0 };
  });
}

/** Makes one request for other phones' work. Gives the `entries` that came, and if `more` may. */
export function pullOnce(link, session, { atOnce }) {
  const caller = { token: session.token, seen: link.store.value('syncSeen') };
  const place = placeFor(link, session.user);
  return place.toCompare.length > 0
    ? compareShifts(link, session, caller, place)
    : followFeed(link, session, caller, place, atOnce);
}
