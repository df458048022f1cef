import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';

const SERVER_FILTERS = ['branchId', 'shiftId', 'pointId', 'employeeId', 'from', 'to'];

/**
 * Reads, a step at a time, the operations of shifts that only the server holds. A step that
 * fails can be taken again. `get(path, query)` asks the server.
 */
export function lookUpOnServer({ store, get }, filters, query) {
  const asked = pickBy(pick(filters, SERVER_FILTERS));
  const isHeld = (shiftId) => Boolean(store.get('shifts', shiftId));
  const shifts = new Map();
  let waiting = [];
  let after;

  const bySearch = {
    list: () => get('/invoices', { ...asked, search: filters.search.trim(), after }),
    shiftIdOf: (invoice) => invoice.shiftId,
    async operationsOf(invoice) {
      const { shiftId } = invoice;
      if (!shifts.has(shiftId)) shifts.set(shiftId, await get(`/shifts/${shiftId}`));
      return query.operationsIn({ shift: shifts.get(shiftId), invoices: [invoice] });
    },
  };
  const byShift = {
    list: () => get('/shifts', { ...asked, after }),
    shiftIdOf: (shift) => shift.id,
    operationsOf: async ({ id }) => query.operationsIn(await get(`/shifts/${id}/sheet`)),
  };
  const way = query.isSearch ? bySearch : byShift;

  return {
    hasMore: () => query.reachesServer && (waiting.length > 0 || after !== null),

    async step() {
      if (waiting.length === 0) {
        const { items, next } = await way.list();
        waiting = items.filter((item) => !isHeld(way.shiftIdOf(item)));
        after = next;
        return [];
      }
      const operations = await way.operationsOf(waiting[0]);
      waiting.shift();
      return operations;
    },
  };
}
