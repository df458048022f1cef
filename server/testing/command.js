import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { newDatabasePlace } from './database.js';

const COMMAND = fileURLToPath(new URL('../cli/main.js', import.meta.url));

/** The `fuel-station` command as a child process, in an empty folder with room for a database. */
export async function openTerminal(t) {
  const { dataDir: folder, databaseUrl, remove } = await newDatabasePlace();
  const started = [];
  t.after(async () => {
    for (const { child } of started) child.kill('SIGKILL');
    await Promise.all(started.map(({ ended }) => ended));
    await remove();
  });

  function start(line, { input = '', env } = {}) {
    const child = spawn(process.execPath, [COMMAND, ...line.split(' ')], {
      cwd: folder,
      env: { ...process.env, FUEL_STATION_DATA: undefined, DATABASE_URL: databaseUrl, ...env },
    });
    const output = { stdout: '', stderr: '' };
    for (const name of Object.keys(output)) {
      child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
    }
    child.stdin.end(input);
    const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
    started.push({ child, ended });
    return { child, output, ended };
  }

  const attempt = (line, options) => start(line, options).ended;

  /** What a command prints. It must succeed. */
  async function run(line, options) {
    const { status, stdout, stderr } = await attempt(line, options);
    if (status !== 0) throw new Error(`"${line}" failed: ${stderr}`);
    return stdout;
  }

  async function serve(line = 'serve', options) {
    const { child, output, ended } = start(`${line} --port 0`, options);
    const url = await new Promise((resolve, reject) => {
      child.stdout.on('data', () => {
        const [, announced] = /running at (\S+)\n/.exec(output.stdout) ?? [];
        if (announced) resolve(announced);
      });
      ended.then(({ stderr }) => reject(new Error(`"${line}" ended: ${stderr}`)));
    });
    function stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    }
    return { url, stop, ...httpClient(url) };
  }

  return { folder, attempt, run, serve };
}

function httpClient(url) {
  async function call(method, path, { token, body } = {}) {
    const headers = {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': 'application/json' }),
    };
    const reply = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
    return { status: reply.status, body: await reply.json() };
  }
  return { call, signIn: (body) => call('POST', '/auth/login', { body }) };
}
