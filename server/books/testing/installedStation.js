import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '../../db/database.js';
import { newDatabasePlace } from '../../testing/database.js';
import { seedStation } from '../../testing/server.js';

const COMMAND = fileURLToPath(new URL('../../cli/main.js', import.meta.url));

/** The test station as an administrator has it: a database, and the command in real processes. */
export async function installStation(t, { onPostgres = true } = {}) {
  const { dataDir, remove, ...place } = await newDatabasePlace();
  const databaseUrl = onPostgres ? place.databaseUrl : undefined;
  const db = await openDatabase({ dataDir, databaseUrl });
  await seedStation(db);
  await db.destroy();
  const argv = (args) => [COMMAND, ...args, '--data', dataDir];
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const kills = [];
  t.after(() => Promise.all(kills.map((kill) => kill())).then(remove));

  const run = (args, input = '') =>
    new Promise((resolve) => {
      const done = (error, stdout, stderr) =>
        resolve({ failed: Boolean(error), output: stdout + stderr });
      execFile(process.execPath, argv(args), { env }, done).stdin.end(input);
    });

  async function serve() {
    const args = argv(['serve', '--port', '0', '--log-level', 'error']);
    const child = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(child, 'exit');
    const kill = () => child.kill('SIGKILL') && exited;
    kills.push(kill);
    const { value: greeting } = await createInterface(child.stdout)[Symbol.asyncIterator]().next();
    return { url: greeting.split(' ').at(-1), kill };
  }

  const connect = ({ url, username, password }) =>
    run(['books', 'connect', 'sa', url, '--user', username], password);

  return { run, serve, connect };
}
