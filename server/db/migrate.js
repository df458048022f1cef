import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { Migrator } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

async function getMigrations() {
  const files = await readdir(FOLDER);
  const load = async (file) => [basename(file, '.js'), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

export async function appliedMigrations(db) {
  const rows = await db.selectFrom('kysely_migration').select('name').orderBy('name').execute();
  return rows.map(({ name }) => name);
}

export async function requireKnownMigrations(names) {
  const known = await getMigrations();
  if (names.some((name) => !known[name])) {
    throw new Error('This data was written by a newer version. Update fuel-station first.');
  }
}

export async function migrate(db) {
  const migrator = new Migrator({
    db,
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  await requireKnownMigrations(await appliedMigrations(db).catch(() => []));
  throw error;
}
