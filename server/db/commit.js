import { randomBytes } from 'node:crypto';

const CURSOR = /^(\d{1,15})\.([0-9a-f]+)$/;

export const newStamp = () => randomBytes(8).toString('hex');

const cursorOf = ({ seq, stamp }) => `${seq}.${stamp}`;

/** A cursor's place in commit order. Undefined for text that is not a cursor. */
export function seqOf(cursor) {
  const [, seq] = CURSOR.exec(cursor) ?? [];
  return seq && Number(seq);
}

/**
 * The one way to write: `work(trx, { seq, cursor })` is all or nothing. The counter row stays
 * locked until the end, so writers of every process take turns and `seq` is their commit order.
 */
export const commit = (db, work) =>
  db.transaction().execute(async (trx) => {
    const { seq } = await trx
      .updateTable('counters')
      .set((eb) => ({ value: eb('value', '+', 1) }))
      .where('name', '=', 'commit')
      .returning('value as seq')
      .executeTakeFirstOrThrow();
    const entry = { seq, stamp: newStamp() };
    await trx.insertInto('commits').values(entry).execute();
    return work(trx, { seq, cursor: cursorOf(entry) });
  });

/** Several reads that all see the database as one commit left it. */
export const readTogether = (db, work) =>
  db.transaction().setIsolationLevel('repeatable read').execute(work);

export async function currentCursor(db) {
  const newest = db.selectFrom('commits').selectAll().orderBy('seq', 'desc').limit(1);
  return cursorOf(await newest.executeTakeFirstOrThrow());
}

/** False once the database has gone back to before that commit, however it was restored. */
export async function isKnownCursor(db, cursor) {
  const seq = seqOf(cursor);
  if (seq === undefined) return false;
  const entry = await db
    .selectFrom('commits')
    .selectAll()
    .where('seq', '=', seq)
    .executeTakeFirst();
  return entry !== undefined && cursorOf(entry) === cursor;
}
