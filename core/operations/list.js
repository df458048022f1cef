import findLastIndex from 'lodash/findLastIndex.js';
import noop from 'lodash/noop.js';
import { lookUpOnServer } from './onServer.js';
import { createQuery } from './query.js';

const PAGE_SIZE = 40;
// A filter that few records pass must not fetch the server's whole history unasked.
const REQUESTS_A_PAGE = 25;

const isSame = (a, b) =>
  a?.record === b.record && a.shift === b.shift && a.syncState === b.syncState;

/**
 * The operations that pass some filters, shift by shift from the newest: the phone's first, then
 * those that only the server holds. It reads as far as `loadMore()` asks, and follows the store.
 * `state()` is `{ operations, loading, hasMore, isPageFull, error }`; after a page that is not full,
 * more is for a person to ask for. `pause()` is awaited between shifts.
 */
export function createOperationList({ store, get, pause }, filters) {
  const query = createQuery(store, filters);
  const server = lookUpOnServer({ store, get }, filters, query);
  const byShift = new Map();
  const fromServer = [];
  const listeners = new Set();
  let state = { operations: [], loading: false, hasMore: true };
  let digestOf;
  let isPhoneRead = false;

  function publish(changes) {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  /** Notes a sheet's operations, and tells if they changed. Those that did not keep their identity. */
  function note(sheet) {
    const before = byShift.get(sheet.shift.id) ?? [];
    const known = new Map(before.map((operation) => [operation.id, operation]));
    const now = query
      .operationsIn(sheet)
      .map((one) => (isSame(known.get(one.id), one) ? known.get(one.id) : one));
    byShift.set(sheet.shift.id, now);
    return now.length !== before.length || now.some((one, index) => one !== before[index]);
  }

  const allFound = () => [
    ...store.shifts().flatMap(({ id }) => byShift.get(id) ?? []),
    ...fromServer.filter(({ shift }) => !byShift.has(shift.id)),
  ];

  // A commit leaves the sheets that it touched loaded, so only those can have changed.
  function follow() {
    if (!digestOf) return;
    const shifts = query.shiftsToRead(digestOf);
    const lastRead = findLastIndex(shifts, ({ id }) => byShift.has(id));
    const reached = isPhoneRead ? shifts : shifts.slice(0, lastRead + 1);
    const changed = [...new Set([...byShift.keys(), ...reached.map(({ id }) => id)])].filter(
      (id) =>
        store.get('shifts', id) ? store.sheet(id) && note(store.sheet(id)) : byShift.delete(id),
    );
    if (changed.length > 0) publish({ operations: allFound() });
  }

  /** It stops early once nobody is listening. */
  async function readPage() {
    let found = 0;
    const isEnough = () => found >= PAGE_SIZE || listeners.size === 0;
    function show({ length }) {
      found += length;
      publish({ operations: allFound() });
    }

    digestOf ??= query.usesDigests ? await store.loadDigests() : noop;
    for (const { id } of query.shiftsToRead(digestOf).filter((shift) => !byShift.has(shift.id))) {
      if (isEnough()) return { hasMore: true, isPageFull: true };
      const sheet = await store.readSheet(id);
      if (sheet && note(sheet)) show(byShift.get(id));
      await pause();
    }
    isPhoneRead = true;
    for (let asked = 0; asked < REQUESTS_A_PAGE && server.hasMore() && !isEnough(); asked += 1) {
      const operations = await server.step();
      fromServer.push(...operations);
      show(operations);
    }
    return { hasMore: server.hasMore(), isPageFull: isEnough() };
  }

  return {
    state: () => state,

    async loadMore() {
      if (state.loading || !state.hasMore) return;
      publish({ loading: true, error: undefined });
      const outcome = await readPage().catch((error) => ({ error, isPageFull: false }));
      publish({ ...outcome, loading: false });
    },

    subscribe(listener) {
      listeners.add(listener);
      const stopFollowing = store.subscribe(() => follow());
      return () => {
        listeners.delete(listener);
        stopFollowing();
      };
    },
  };
}
