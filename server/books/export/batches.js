import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fail } from '#core/errors.js';
import { commit, readTogether } from '../../db/commit.js';
import { currentMaster } from '../../master/current.js';
import { outgoing } from '../entries.js';
import { linkOf } from '../links.js';
import { advanceTo, release, waitingIn, waitingPages } from '../outbox.js';
import { csvHeading, csvRows } from './csv.js';
import { recoverBatch, recoveredEntries } from './recovery.js';

const NO_BATCH = 0;

const fileNameOf = (companyId, number) =>
  `${encodeURIComponent(companyId)}-journal-${String(number).padStart(4, '0')}.csv`;

export const batchesOf = (db, companyId) =>
  db
    .selectFrom('booksBatches')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('number')
    .execute();

/** Gives the number of entries. The file appears whole or not at all, and never replaces another. */
async function writeBatch(db, { waiting, format }, recovered, path) {
  const master = await currentMaster(db);
  const options = { ...format, base: master.baseCurrencyOfCompany(waiting.companyId) };
  let count = 0;
  async function* text() {
    yield csvHeading(options);
    for await (const page of waitingPages(db, waiting)) {
      const entries = await recovered.subtract(page.map((entry) => outgoing(entry, master)));
      count += entries.length;
      yield csvRows(entries, options);
    }
  }

  const partial = `${path}.${randomUUID()}.partial`;
  try {
    await writeFile(partial, text(), { flush: true });
    if (count > 0) await link(partial, path);
    return count;
  } finally {
    await rm(partial, { force: true });
  }
}

async function recoverForgottenBatches(db, companyId, dir) {
  const base = (await currentMaster(db)).baseCurrencyOfCompany(companyId);
  const known = (await batchesOf(db, companyId)).map(({ number }) => number);
  await mkdir(dir, { recursive: true });
  for (const name of await readdir(dir)) {
    const number = Number(/(\d+)\.csv$/.exec(name)?.[1]);
    if (name === fileNameOf(companyId, number) && !known.includes(number)) {
      await recoverBatch(db, { companyId, number, base }, join(dir, name));
    }
  }
}

async function requireNoLink(db, companyId) {
  if (await linkOf(db, companyId)) fail('booksLinked');
}

/** Writes what has not left yet as the next batch: `{ number, count, path }`, if there is any. */
export async function exportBatch(db, { companyId, dir, ...format }) {
  await requireNoLink(db, companyId);
  await recoverForgottenBatches(db, companyId, dir);
  const [batches, waiting] = await readTogether(db, async (trx) => [
    await batchesOf(trx, companyId),
    await waitingIn(trx, companyId),
  ]);
  const number = (batches.at(-1)?.number ?? 0) + 1;
  const path = join(dir, fileNameOf(companyId, number));
  const recovered = recoveredEntries(db, companyId);
  const count = await writeBatch(db, { waiting, format }, recovered, path);

  try {
    await commit(db, async (trx) => {
      await requireNoLink(trx, companyId);
      const batch = { companyId, number, contents: JSON.stringify({ waiting, format }) };
      if (count > 0) await trx.insertInto('booksBatches').values(batch).execute();
      await recovered.markUsed(trx, count > 0 ? number : NO_BATCH);
      for (const position of waiting.setAside) await release(trx, position);
      await advanceTo(trx, companyId, waiting.through);
    });
  } catch (error) {
    if (count > 0) await rm(path);
    throw error;
  }
  return count > 0 ? { number, count, path } : undefined;
}

/** Writes an earlier batch again, in place of a file that was lost. */
export async function repeatBatch(db, { companyId, dir, number }) {
  const batch = (await batchesOf(db, companyId)).find((one) => one.number === number);
  const contents = JSON.parse(batch?.contents ?? fail('batchUnknown', { number }));
  const path = join(dir, fileNameOf(companyId, number));
  if (existsSync(path)) fail('batchFileExists', { file: path });
  await mkdir(dir, { recursive: true });
  return {
    number,
    path,
    count: await writeBatch(db, contents, recoveredEntries(db, companyId, number), path),
  };
}
