import { openDatabase } from '../../db/database.js';
import { openTerminal } from '../../testing/command.js';
import { newDatabasePlace } from '../../testing/database.js';
import { seedStation } from '../../testing/server.js';

/** The test station as an administrator has it: a database, and the command in real processes. */
export async function installStation(t, { onPostgres = true } = {}) {
  const terminal = await openTerminal(t);
  const { dataDir, remove, ...place } = await newDatabasePlace();
  t.after(remove);
  const databaseUrl = onPostgres ? place.databaseUrl : undefined;
  const db = await openDatabase({ dataDir, databaseUrl });
  await seedStation(db);
  await db.destroy();

  const env = { FUEL_STATION_DATA: dataDir, DATABASE_URL: databaseUrl };
  const books = (line, input) => terminal.attempt(`books ${line}`, { env, input });
  return {
    books,
    serve: () => terminal.serve('serve', { env }),
    connect: ({ url, username, password }) =>
      books(`connect sa ${url} --user ${username}`, password),
  };
}
