import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { simulate } from './simulate.js';

// The high seeds reach rare joins: onto a stale idle shift, twice over, and before its readings.
for (const seed of [1, 2, 3, 4, 795, 817, 847]) {
  test(`seed ${seed} loses no sale, and counts no sale or litre twice`, async () => {
    const sheets = await simulate(seed);
    assert.ok(sheets.some(({ invoices, settlements }) => invoices.length && settlements.length));
  });
}

const HARM = {
  // The journal’s unique references are a second guard, so the repeat fails there.
  idempotency: /Seed \d+ failed: the server failed/,
  revisionCheck: /Seed \d+ failed: an older copy overwrote/,
  flush: /Seed \d+ failed: sale \S+ is not on the server once/,
};

for (const [safeguard, harm] of Object.entries(HARM)) {
  test(`without its ${safeguard}, the product fails the simulation`, () => {
    const script = fileURLToPath(new URL('sabotage/run.js', import.meta.url));
    const { status, stdout } = spawnSync(process.execPath, [script, safeguard, '30', '--bail']);
    assert.match(stdout.toString(), harm);
    assert.equal(status, 1);
  });
}
