import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

async function runOnPostgres(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Room for an empty database, as `openDatabase` takes it: a temporary folder and, with
 * TEST_DATABASE_URL, a PostgreSQL schema of its own. `remove()` deletes both.
 */
export async function newDatabasePlace() {
  const dataDir = await mkdtemp(join(tmpdir(), 'fuel-station-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (!TEST_DATABASE_URL) return { dataDir, remove: removeFolder };

  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create schema ${schema}`);
  const url = new URL(TEST_DATABASE_URL);
  url.searchParams.set('options', `--search_path=${schema}`);
  const remove = () =>
    Promise.all([removeFolder(), runOnPostgres(`drop schema ${schema} cascade`)]);
  return { dataDir, databaseUrl: url.href, remove };
}
