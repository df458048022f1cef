import { openSqlLog } from '@fuel-station/core/store/sqlLog.js';
import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

const DAMAGED = /malformed|not a database/;

const logFolder = () => new Directory(Paths.document, 'log');

async function connect() {
  // Android closes a shared connection as soon as any earlier holder of it is collected.
  const db = await openDatabaseAsync('log.db', { useNewConnection: true }, logFolder().uri);
  try {
    const flushed = await openSqlLog({
      exec: (sql) => db.execAsync(sql),
      run: (sql, values) => db.runAsync(sql, values),
      all: (sql, values) => db.getAllAsync(sql, values),
    });
    // Goes through every page, so that damage shows now and not in the middle of a sale.
    await db.getAllAsync('SELECT sum(length(text)) FROM log');
    return flushed;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

export async function openFlushedLog() {
  try {
    return await connect();
  } catch (error) {
    if (!DAMAGED.test(error.message)) throw error;
    const setAsideAs = `log-damaged-${Date.now()}`;
    logFolder().rename(setAsideAs);
    const flushed = await connect();
    // A row with no checksum makes the store report the damage, and carry on from its files.
    await flushed.put(0, setAsideAs, '');
    return flushed;
  }
}
