import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { flash, pathOf } from './flash';

/** Stands in for expo-sqlite with a real SQLite file. */
export async function openDatabaseAsync(name, _options, folderUri) {
  mkdirSync(pathOf(folderUri), { recursive: true });
  const db = new Database(join(pathOf(folderUri), name));
  flash.databases.push(db);
  return {
    execAsync: async (sql) => void db.exec(sql),
    getAllAsync: async (sql, values = []) => db.prepare(sql).all(...values),
    closeAsync: async () => void db.close(),
    async runAsync(sql, values) {
      if (flash.isFull) throw new Error('Error code 13: database or disk is full');
      db.prepare(sql).run(...values);
    },
  };
}
