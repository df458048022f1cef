import Sqlite from 'better-sqlite3';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { withoutBlanks } from '#core/records/index.js';
import * as station from '#core/testing/station.js';
import { buildServer } from '../app.js';
import { hashPassword } from '../auth/passwords.js';
import { issueToken } from '../auth/tokens.js';
import { findUserRow, putUser, setPasswordHash } from '../auth/users.js';
import { commit } from '../db/commit.js';
import { openDatabase, openSqlite } from '../db/database.js';
import { putMasterTables } from '../master/rows.js';
import { newDatabasePlace } from './database.js';

export const TEST_PASSWORD = 'demo1234';

const quickHash = once(() => hashPassword(TEST_PASSWORD, { N: 2, r: 1, p: 1 }));

const thatMorning = () => station.MORNING_MS;

/** Fills an empty database with master data and users: the test station's, unless given others. */
export async function seedStation(
  db,
  { tables = station.masterTables, users = station.users } = {},
) {
  const passwordHash = await quickHash();
  await commit(db, async (trx, { seq }) => {
    await putMasterTables(trx, seq, tables);
    for (const user of Object.values(users)) {
      await putUser(trx, user);
      await setPasswordHash(trx, user.id, passwordHash);
    }
  });
}

export function clientsOf(app) {
  /** A request without a socket, in the shape that `createApi` takes. */
  async function request({ method = 'GET', path, query, headers, body }) {
    const payload = body instanceof Uint8Array ? Buffer.from(body) : body;
    const reply = await app.inject({ method, path, query: withoutBlanks(query), headers, payload });
    const isJson = reply.body && reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.body,
    };
  }

  const tokenFor = (username, deviceCode) =>
    commit(app.db, async (trx) => {
      const { id } = await findUserRow(trx, username);
      return issueToken(trx, { userId: id, deviceCode }, app.now());
    });

  const as = memoize((username) => {
    const token = once(() => tokenFor(username));
    const send = async ({ headers, ...rest }) =>
      request({ ...rest, headers: { authorization: `Bearer ${await token()}`, ...headers } });
    return {
      request: send,
      get: (path, query) => send({ path, query }),
      put: (path, body) => send({ method: 'PUT', path, body }),
      post: (path, body, headers) => send({ method: 'POST', path, body, headers }),
    };
  });

  return { app, db: app.db, now: app.now, request, tokenFor, as };
}

/** The real server on a free port and a fresh database: PostgreSQL with TEST_DATABASE_URL. */
export async function startTestServer({ now = thatMorning, tables, users, ...options } = {}) {
  const { remove, ...place } = await newDatabasePlace();
  const db = await openDatabase(place);
  await seedStation(db, { tables, users });
  const app = buildServer({ db, now, forceCloseConnections: true, ...options });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  async function close() {
    await app.close();
    await db.destroy();
    await remove();
  }
  return { ...clientsOf(app), ...place, url, close };
}

/**
 * The real server with no socket and no disk. `copy()` gives its database as bytes,
 * and a server started `from` them is that server gone back in time.
 */
export async function startMemoryServer({ now = thatMorning, from, tables, users } = {}) {
  const connection = new Sqlite(from ?? ':memory:');
  const db = await openSqlite(connection);
  if (!from) await seedStation(db, { tables, users });
  const app = buildServer({ db, now });
  async function close() {
    await app.close();
    await db.destroy();
  }
  return { ...clientsOf(app), copy: () => connection.serialize(), close };
}
