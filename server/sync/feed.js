import { branchIdsOf, mayEnterBranch } from '#core/roles.js';
import { entriesOf, fingerprintOf } from '#core/sync/entries.js';
import { currentCursor, readTogether } from '../db/commit.js';
import { changesAfter, headPosition, startingShiftIds } from '../records/changes.js';
import { readSheet } from '../records/sheets.js';

// Small enough to arrive within a phone's timeout on a poor link.
export const RECORDS_PER_REPLY = 500;

/** The changes after a position. With none, where to start and which shifts to take whole. */
export const changesFor = ({ db, now }, user, after) =>
  readTogether(db, async (trx) => {
    const branchIds = branchIdsOf(user);
    const cursor = await currentCursor(trx);
    if (after) {
      return {
        cursor,
        ...(await changesAfter(trx, { branchIds, after, limit: RECORDS_PER_REPLY })),
      };
    }
    const shiftIds = await startingShiftIds(trx, { branchIds, now });
    return { cursor, position: await headPosition(trx), entries: [], shiftIds, more: false };
  });

/**
 * Compares a phone's shifts, `{ id, fingerprint }`, with ours. Gives the `sheets` that differ,
 * the ids that are `missing` here, and those `postponed` because the reply is full.
 */
export const compareShifts = ({ db }, user, shifts) =>
  readTogether(db, async (trx) => {
    const reply = { cursor: await currentCursor(trx), sheets: [], missing: [], postponed: [] };
    let room = RECORDS_PER_REPLY;
    for (const { id, fingerprint } of shifts) {
      const sheet = room > 0 && (await readSheet(trx, id));
      if (room <= 0) {
        reply.postponed.push(id);
      } else if (!sheet) {
        reply.missing.push(id);
      } else if (
        mayEnterBranch(user, sheet.shift.branchId) &&
        fingerprintOf(sheet) !== fingerprint
      ) {
        reply.sheets.push(sheet);
        room -= entriesOf(sheet).length;
      }
    }
    return reply;
  });
