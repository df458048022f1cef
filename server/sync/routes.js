import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';
import { fail } from '#core/errors.js';
import { uuid } from '#core/records/fields.js';
import { isAccepted } from '#core/sync/api.js';
import { decodeBatch, MAX_BATCH_BYTES } from '#core/sync/batch.js';
import { MAX_COMPARED_SHIFTS } from '#core/sync/pull.js';
import { masterFeed } from '../master/feed.js';
import { ingest } from '../records/ingest.js';
import { changesFor, compareShifts } from './feed.js';

const batchSchema = {
  summary: 'Store up to 1,000 records, packed as a batch',
  querystring: z.object({ since: z.string().max(100).optional() }),
};

const changesSchema = {
  summary: 'The records of the user’s branches that changed after a position, in commit order',
  querystring: z.object({
    after: z
      .string()
      .regex(/^\d{1,15}$/, 'expected a position')
      .optional(),
  }),
};

const sheetsSchema = {
  summary: 'The whole shifts that differ from a phone’s, and those that the server lacks',
  body: z.object({
    shifts: z.array(z.object({ id: uuid, fingerprint: uuid.optional() })).max(MAX_COMPARED_SHIFTS),
  }),
};

/**
 * The reply names the batch by its digest, and by position each record not simply taken.
 * With `since` it brings the master data's changes too, which saves a round trip for the balances.
 */
async function takeBatch({ server, user, body, query: { since } }) {
  if (!Buffer.isBuffer(body)) fail('batchDamaged');
  const { entries, digest } = decodeBatch(body);
  const { cursor, results } = await ingest(server, user, entries);
  const exceptions = pickBy(results, (result) => !isAccepted(result) || result.record);
  return {
    digest,
    cursor,
    exceptions,
    master: since && (await masterFeed(server.db, user, since)),
  };
}

export default async function syncRoutes(app) {
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    async (_, body) => body,
  );

  app.post('/sync/batch', { schema: batchSchema, bodyLimit: MAX_BATCH_BYTES }, takeBatch);
  app.get('/sync/changes', { schema: changesSchema, logLevel: 'warn' }, ({ user, query }) =>
    changesFor(app, user, query.after),
  );
  app.post('/sync/sheets', { schema: sheetsSchema }, ({ user, body }) =>
    compareShifts(app, user, body.shifts),
  );
}
