import { register } from 'node:module';

// The simulation, less the safeguard that the first argument names.

const ORIGINALS = {
  idempotency: '/server/records/desk.js',
  revisionCheck: '/core/records/revisions.js',
  flush: '/core/testing/disk.js',
};

const [safeguard] = process.argv.splice(2, 1);
const twin = new URL(`${safeguard}.js`, import.meta.url).href;
register('./hooks.js', import.meta.url, { data: { original: ORIGINALS[safeguard], twin } });
await import('../run.js');
