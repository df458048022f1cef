import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { parse } from 'csv-parse';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { fail } from '#core/errors.js';
import { reversed } from '#core/journal/lines.js';
import { decimal, fixed } from '#core/money.js';
import { commit } from '../../db/commit.js';
import { fromText } from '../../spreadsheet/csv.js';
import { differenceOf, linesOf, sourceOf } from '../entries.js';
import { CSV_LAYOUTS } from './csv.js';

// A batch's file outlives a crash before the batch was noted, and a restore of the database.
// Its entries are then "recovered": each is set against the next entry of its record, once.

const ENTRIES_PER_COMMIT = 500;

const fieldsUnder = (headings) =>
  Object.keys(
    Object.values(CSV_LAYOUTS).find(({ columns }) => isEqual(Object.values(columns), headings))
      .columns,
  );

function lineFrom({ account, party, label, debit, credit, currency, currencyAmount, qty }, base) {
  const amount = fixed(decimal(debit).minus(credit), base.decimals);
  const foreign = currency !== base.code && { currency, currencyAmount };
  return pickBy({ account, party, label, amount, qty, ...foreign });
}

async function* entriesInFile(path, base) {
  try {
    let entry;
    for await (const row of createReadStream(path).compose(
      parse({ bom: true, columns: fieldsUnder }),
    )) {
      if (row.reference && row.reference !== entry?.reference) {
        if (entry) yield entry;
        entry = { reference: row.reference, lines: [] };
      }
      entry.lines.push(lineFrom(mapValues(row, fromText), base));
    }
    if (entry) yield entry;
  } catch {
    fail('batchFileUnreadable', { file: basename(path) });
  }
}

export async function recoverBatch(db, { companyId, number, base }, path) {
  const rows = [];
  const storeRows = (trx) =>
    trx
      .insertInto('booksRecovered')
      .values(rows.splice(0))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  for await (const { reference, lines } of entriesInFile(path, base)) {
    rows.push({
      companyId,
      batch: number,
      reference,
      source: sourceOf(reference),
      lines: JSON.stringify(lines),
    });
    if (rows.length === ENTRIES_PER_COMMIT) await commit(db, storeRows);
  }
  await commit(db, async (trx) => {
    if (rows.length > 0) await storeRows(trx);
    await trx.insertInto('booksBatches').values({ companyId, number }).execute();
  });
}

const agree = (entry, recovered) =>
  differenceOf([entry], recovered, ['account', 'currency']).length === 0;

const keyOf = ({ batch, reference }) => `${batch} ${reference}`;

/**
 * Takes what was recovered out of a batch's entries. To repeat a batch, `usedIn` is its number.
 * `subtract` takes a page at a time, and `markUsed` notes the result with the batch.
 */
export function recoveredEntries(db, companyId, usedIn = null) {
  const used = new Map();

  function remainderOf(entry, ofSource = []) {
    const unused = ofSource.filter((one) => !used.has(keyOf(one)));
    if (unused.length === 0) return [entry];
    const twin = unused.find((one) => agree(entry, [one]));
    const taken = twin ? [twin] : unused;
    for (const one of taken) used.set(keyOf(one), one);
    return agree(entry, taken)
      ? []
      : [{ ...entry, lines: [...entry.lines, ...linesOf(taken).map(reversed)] }];
  }

  async function subtract(entries) {
    const rows = await db
      .selectFrom('booksRecovered')
      .selectAll()
      .where('companyId', '=', companyId)
      .where(
        'source',
        'in',
        entries.map(({ source }) => source),
      )
      .where('usedIn', usedIn ? '=' : 'is', usedIn)
      .orderBy('batch')
      .orderBy('reference')
      .execute();
    const bySource = groupBy(
      rows.map((row) => ({ ...row, lines: JSON.parse(row.lines) })),
      'source',
    );
    return entries.flatMap((entry) => remainderOf(entry, bySource[entry.source]));
  }

  async function markUsed(trx, number) {
    for (const { source, batch, reference } of used.values()) {
      await trx
        .updateTable('booksRecovered')
        .set({ usedIn: number })
        .where((eb) => eb.and({ companyId, source, batch, reference }))
        .execute();
    }
  }

  return { subtract, markUsed };
}
