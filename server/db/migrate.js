import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import difference from 'lodash/difference.js';

const FOLDER = new URL('./migrations/', import.meta.url);

export const MIGRATIONS = readdirSync(FOLDER)
  .map((file) => basename(file, '.js'))
  .sort();

function requireKnown(names) {
  if (difference(names, MIGRATIONS).length > 0) {
    throw new Error('This data was written by a newer version. Update fuel-station first.');
  }
}

/**
 * Runs those of the named migrations that have not run yet, inside the caller's transaction.
 * Kysely's own migrator cannot join one, and a restore must be all or nothing.
 */
export async function migrate(trx, names = MIGRATIONS) {
  await trx.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
  const applied = (await trx.selectFrom('migrations').select('name').execute()).map(
    ({ name }) => name,
  );
  requireKnown([...applied, ...names]);
  for (const name of difference(names, applied)) {
    const { up } = await import(new URL(`${name}.js`, FOLDER));
    await up(trx);
    await trx.insertInto('migrations').values({ name }).execute();
  }
}
