import { Readable } from 'node:stream';
import { z } from 'zod';
import { fail } from '#core/errors.js';
import * as field from '#core/records/fields.js';
import { scopeOf } from '#core/reports/scope.js';
import { currentCursor, isKnownCursor } from '../db/commit.js';
import { currentMaster } from '../master/current.js';
import { filter } from '../records/schemas.js';
import { lastPosition } from '../records/table.js';
import { csvJournal } from './export/csv.js';
import { hledgerJournal } from './export/hledger.js';
import { jsonJournal } from './export/json.js';
import { journalOf, journalPages } from './journal.js';

const FORMATS = {
  json: { type: 'application/json', write: jsonJournal },
  csv: { type: 'text/csv', write: csvJournal },
  hledger: { type: 'text/plain', write: hledgerJournal },
};

// A position in the journal, and a commit by which to notice that the server was restored since.
const CURSOR = /^(\d{1,15})-(.{1,100})$/;

const schema = {
  summary: 'A company’s journal entries in the user’s branches, in the order they were made',
  querystring: z.object({
    companyId: filter(field.code).describe('Needed where the user’s branches leave a choice'),
    branchId: filter(field.code),
    from: filter(field.date).describe('The first posting date'),
    to: filter(field.date).describe('The last posting date'),
    format: filter(z.enum(Object.keys(FORMATS))).describe('Without it, json'),
    cursor: filter(z.string().regex(CURSOR, 'expected the `cursor` of an earlier answer')),
    limit: filter(z.coerce.number().int().min(1)).describe('Without it, every entry'),
  }),
};

async function positionAt(db, cursor) {
  const [, position, commitCursor] = CURSOR.exec(cursor);
  return (await isKnownCursor(db, commitCursor)) ? Number(position) : fail('serverRestored');
}

/** Where the answer ends is settled first, so that its cursor can go ahead of the entries. */
async function spanOf(db, filters, { cursor, limit }) {
  const after = cursor ? await positionAt(db, cursor) : 0;
  const last = await lastPosition(db, 'journalEntries');
  const later = journalOf(db, filters)
    .select('position')
    .where('position', '>', after)
    .orderBy('position');
  const firstLeftOut = limit && (await later.limit(1).offset(limit).executeTakeFirst());
  const through = firstLeftOut ? firstLeftOut.position - 1 : last;
  return {
    after,
    through,
    more: Boolean(firstLeftOut),
    cursor: `${through}-${await currentCursor(db)}`,
  };
}

export default async function journalRoute(app) {
  app.get('/journal', { config: { duty: 'readBooks' }, schema }, async ({ user, query }, reply) => {
    const master = await currentMaster(app.db);
    const { companyId, branchIds, from, to } = scopeOf(user, query, master);
    const base = master.baseCurrencyOfCompany(companyId);
    const filters = { companyId, from, to, branchIds };
    const { cursor, more, ...span } = await spanOf(app.db, filters, query);
    const { type, write } = FORMATS[query.format ?? 'json'];
    const text = write(journalPages(app.db, { ...filters, ...span }), {
      master,
      base,
      cursor,
      more,
    });
    return reply
      .type(`${type}; charset=utf-8`)
      .headers({ 'journal-cursor': cursor, 'journal-more': more })
      .send(Readable.from(text, { objectMode: false }));
  });
}
