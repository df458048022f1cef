import { existsSync } from 'node:fs';
import { Option } from 'commander';
import { hasUsers } from '../auth/users.js';
import { databaseFileIn, openDatabase } from '../db/database.js';

export const databaseCommand = (parent, usage, description) =>
  parent
    .command(usage)
    .description(description)
    .addOption(
      new Option('--data <dir>', 'the folder of the database, unless DATABASE_URL is set')
        .env('FUEL_STATION_DATA')
        .default('data'),
    );

const placeOf = (options) => ({
  dataDir: options.data,
  databaseUrl: process.env.DATABASE_URL,
});

export const openOrCreate = (options) => openDatabase(placeOf(options));

/** Opens a database that `init` made, so that a mistyped folder does not start an empty one. */
export async function openStation(options) {
  const place = placeOf(options);
  if (place.databaseUrl || existsSync(databaseFileIn(place.dataDir))) {
    const db = await openDatabase(place);
    if (await hasUsers(db)) return db;
    await db.destroy();
  }
  const where = place.databaseUrl ? 'at DATABASE_URL' : `in "${place.dataDir}"`;
  throw new Error(`There is no station ${where}. Create one with "fuel-station init".`);
}

/** A command's action, as `work(db, ...arguments, options)`. */
export const withDatabase =
  (work, open = openStation) =>
  async (...args) => {
    const command = args.pop();
    const db = await open(command.opts());
    try {
      await work(db, ...args);
    } finally {
      await db.destroy();
    }
  };

export function requireNewPath(path) {
  if (existsSync(path)) throw new Error(`"${path}" already exists. Give another name.`);
}

/** Prints objects as aligned columns under their keys. */
export function printTable(rows) {
  const lines = [
    Object.keys(rows[0]),
    ...rows.map((row) => Object.values(row).map((cell) => cell || '-')),
  ];
  const widths = lines[0].map((_, column) => Math.max(...lines.map((line) => line[column].length)));
  for (const line of lines) {
    console.log(
      line
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd(),
    );
  }
}
