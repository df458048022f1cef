import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import kebabCase from 'lodash/kebabCase.js';
import { launchBrowser, skipWithoutBrowser } from './browser.js';
import { startDemoServer } from './demoServer.js';
import { openPhone, PATIENCE_MS } from './phone.js';
import { ROOT_DIR, WEB_DIR } from './places.js';

/** A name for the test's own server that the browser treats as it would an address on a LAN. */
export const LAN_HOST = 'station.local';

let browser, server;

after(() => Promise.all([browser?.close(), server?.stop()]));

async function prepare({ freshServer }) {
  assert(existsSync(join(WEB_DIR, 'index.html')), `There is no web build in ${WEB_DIR}.`);
  browser ??= await launchBrowser([`--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`]);
  if (freshServer) await server?.stop();
  if (freshServer || !server) server = await startDemoServer(ROOT_DIR, { webDir: WEB_DIR });
  await server.setSwitches();
}

/**
 * A test of the web build. `work` gets `{ server, newPhone }`. A file's tests share one demo
 * server until one asks for a `freshServer`. An error that the app leaves uncaught fails the test.
 */
export function browserTest(name, work, { freshServer } = {}) {
  test(name, { skip: skipWithoutBrowser }, async () => {
    await prepare({ freshServer });
    const phones = [];

    /** With `as: username`, the phone is set up, signed in and at Home. */
    async function newPhone({ as, deviceName, context, url = server.url, ...options } = {}) {
      const phone = await openPhone(browser, url, options);
      phones.push(phone);
      if (as) {
        await phone.setUp(deviceName);
        await phone.signIn(as, context);
      }
      return phone;
    }

    try {
      await work({ server, newPhone });
      assert.deepEqual(
        phones.flatMap((phone) => phone.uncaught),
        [],
      );
    } catch (error) {
      await Promise.allSettled(
        phones.map((phone, index) => phone.screenshot(`failed-${kebabCase(name)}-${index + 1}`)),
      );
      throw error;
    } finally {
      await Promise.all(phones.map((phone) => phone.close()));
    }
  });
}

export const freshServerTest = (name, work) => browserTest(name, work, { freshServer: true });

/** Runs `check` until it stops throwing, and gives its result. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(100);
    }
  }
}
