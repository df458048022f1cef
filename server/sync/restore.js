import { fail } from '#core/errors.js';
import { SEEN_HEADER } from '#core/sync/api.js';
import { isKnownCursor } from '../db/commit.js';

/**
 * A phone names the newest cursor that it has seen. If this database never issued it, the database
 * has gone back in time, and the phone must learn of that before it takes any newer cursor.
 */
export async function refuseLostHistory({ headers, server }) {
  const seen = headers[SEEN_HEADER];
  if (seen && !(await isKnownCursor(server.db, seen))) fail('serverRestored');
}
