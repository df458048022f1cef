import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';

export const PASSWORD = 'demo1234';

async function announcedUrl(child) {
  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\S+/.exec(line) ?? [];
    if (url) return url;
  }
  throw new Error('The demo server stopped before it gave its address.');
}

// By node:http, because under Jest `fetch` is the phone's.
async function call(method, url, body, token) {
  const headers = {
    ...(body && { 'content-type': 'application/json' }),
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const sent = request(url, { method, headers, agent: false }).end(body && JSON.stringify(body));
  const [response] = await once(sent, 'response');
  const reply = await json(response);
  if (response.statusCode >= 400) throw new Error(`${method} ${url}: ${reply.reason}`);
  return reply;
}

/** `fuel-station serve --demo` in a process of its own, on a free port and a temporary folder. */
export async function startDemoServer(rootDir, { webDir } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'fuel-station-demo-'));
  const run = (...args) =>
    spawn(process.execPath, [join(rootDir, 'server/cli/main.js'), ...args, '--data', dataDir], {
      env: { ...process.env, DATABASE_URL: undefined },
      stdio: ['ignore', 'pipe', 'inherit'],
    });

  const child = run('serve', '--demo', '--port', '0', ...(webDir ? ['--web', webDir] : []));
  const exited = once(child, 'exit');
  const url = await announcedUrl(child);
  child.stdout.resume();

  const admin = await call('POST', `${url}/auth/login`, { username: 'admin', password: PASSWORD });
  const get = (path, query = {}) =>
    call('GET', `${url}${path}?${new URLSearchParams(query)}`, undefined, admin.token);

  return {
    url,
    dataDir,
    get,
    put: (path, body) => call('PUT', url + path, body, admin.token),

    /** The records of the demo's untouched point, unless `query` says otherwise. */
    list: async (entity, query = { pointId: 'olaya-1' }) => (await get(`/${entity}`, query)).items,

    /** `{ delayMs, fail, reject }`. A switch that is left out is off. */
    setSwitches: (switches = {}) => call('PUT', `${url}/demo/switches`, switches),

    /** Runs another `fuel-station` command on this server's data. */
    async command(...args) {
      const command = run(...args);
      command.stdout.resume();
      const [status] = await once(command, 'exit');
      if (status !== 0) throw new Error(`fuel-station ${args.join(' ')} failed.`);
    },

    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
