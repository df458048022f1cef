import { fixed, litres, sum } from '#core/money.js';
import { isSold } from '#core/records/sheet.js';
import { isRunning, meteredQty } from '#core/shifts/meters.js';
import { openStore } from '#core/store/store.js';
import { createApi } from '#core/sync/api.js';
import { createSyncEngine } from '#core/sync/engine.js';
import { applyFix, fixesFor } from '#core/sync/fixes.js';
import { exportShift, takeHandOver } from '#core/sync/handOver.js';
import { createClock } from '#core/sync/testing/clock.js';
import { createTestPhone } from '#core/testing/phone.js';
import { users } from '#core/testing/station.js';
import { findShiftIds, readSheets } from '../../records/sheets.js';
import { startMemoryServer, startTestServer } from '../../testing/server.js';
import { changeMasterRow, journalBalances } from '../../testing/stored.js';

export const noResponse = () => Promise.reject(new Error('No response'));

export const isPush = ({ method, path }) => method === 'PUT' || path === '/sync/batch';

/** A line on which pushes meet `fault`, and all else goes through. */
export const onPush = (fault) => (call, forward) =>
  isPush(call) ? fault(call, forward) : forward();

async function addPhone(forecourt, username, { code, mode = 'perInvoice' }) {
  const { clock } = forecourt;
  const now = () => clock.now() + phone.clockErrorMs;
  const phone = { clockErrorMs: 0, calls: [], sessions: [], signedOut: [] };
  Object.assign(phone, await createTestPhone({ code, now }));
  const api = createApi(async (call) => {
    const forward = () => forecourt.server.request(call);
    phone.calls.push(call);
    return phone.line ? phone.line(call, forward) : forward();
  });

  return Object.assign(phone, {
    async signIn(name = username) {
      phone.user = users[name];
      const session = { user: phone.user, token: await forecourt.server.tokenFor(name) };
      phone.sessions = [session, ...phone.sessions.filter(({ user }) => user !== phone.user)];
    },
    async restart() {
      phone.engine?.stop();
      phone.disk.powerCut();
      phone.store = await openStore({ files: phone.disk.files, flushed: phone.disk.flushed, now });
      phone.engine = createSyncEngine({
        store: phone.store,
        api,
        now,
        timers: clock.timers,
        getMode: () => mode,
        getSessions: () => phone.sessions,
        onUnauthorized: (user) => phone.signedOut.push(user.id),
      });
      await phone.engine.start();
    },
    goOffline() {
      phone.line = noResponse;
      phone.engine.networkChanged(false);
    },
    goOnline() {
      phone.line = undefined;
      return phone.engine.networkChanged(true);
    },
    /** Applies a fix to the first queue item that offers it. */
    fix(name) {
      const item = phone.store.queue().find((each) => fixesFor(phone, each).includes(name));
      return applyFix(phone, item?.id, name);
    },
    takeFrom: async (other, shift) =>
      takeHandOver(phone, (await exportShift(other, shift.id)).bytes),
  });
}

/**
 * A real server, and phones with real stores and engines on one clock. Each phone's `calls` are
 * kept, and pass through its `line(call, forward)` if it has one. `restorable` keeps it in memory.
 */
export async function openForecourt(t, { restorable = false } = {}) {
  const clock = createClock();
  const { now } = clock;
  let phoneCount = 0;

  const forecourt = {
    clock,
    server: await (restorable ? startMemoryServer : startTestServer)({ now }),
    async phone(username, options) {
      phoneCount += 1;
      const phone = await addPhone(forecourt, username, { code: `D0${phoneCount}`, ...options });
      await phone.signIn();
      await phone.restart();
      return phone;
    },
    /** Long enough for every phone that is online to push, and for the others to pull. */
    settle: () => clock.pass(20_000),
    async restore(copy) {
      await forecourt.server.close();
      forecourt.server = await startMemoryServer({ now, from: copy });
    },
    changeMaster: (...change) => changeMasterRow(forecourt.server.db, ...change),
    balances: () => journalBalances(forecourt.server.db),

    /** What the server holds: its sheets, and their sales and metered litres in all. */
    async held() {
      const { db } = forecourt.server;
      const sheets = await readSheets(db, await findShiftIds(db, {}));
      const invoices = sheets.flatMap((sheet) => sheet.invoices.filter(isSold));
      const closed = sheets.flatMap(({ readings }) => readings.filter((one) => !isRunning(one)));
      const total = sum(invoices, (invoice) => invoice.total);
      return { sheets, invoices, total: fixed(total, 2), litres: litres(sum(closed, meteredQty)) };
    },
  };
  t.after(() => forecourt.server.close());
  return forecourt;
}
