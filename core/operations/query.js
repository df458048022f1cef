import orderBy from 'lodash/orderBy.js';
import { isBlank } from '../numbers.js';
import { masterOf } from '../phone/phone.js';
import { coversShift } from '../reports/scope.js';
import { syncStateOf } from '../sync/queue.js';
import { createSearch } from './search.js';

export const OPERATION_TYPES = ['invoices', 'readings', 'settlements'];
export const SYNC_STATES = ['draft', 'saved', 'synced', 'syncError', 'voided'];

const QUEUED_STATES = ['saved', 'syncError'];
const OWN_STATES = ['draft', 'voided'];

const TIMES = {
  invoices: (invoice) => invoice.createdAt,
  readings: (reading) => reading.closedAt ?? reading.recordedAt,
  settlements: (settlement, shift) => settlement.postedAt ?? shift.closedAt ?? shift.openedAt,
};

/** A row of the list: a record with its table, shift, time and sync state. */
const operationOf = (store, shift, entity, record) => ({
  id: record.id,
  entity,
  record,
  shift,
  at: TIMES[entity](record, shift),
  syncState: syncStateOf(store, entity, record),
});

const isAny = (wanted, value) => !wanted || wanted === value;

/**
 * Filters are `{ branchId, from, to, shiftId, pointId, employeeId, entity, syncState, search }`,
 * each optional. The dates are business dates.
 */
export function createQuery(store, filters) {
  const { branchId, employeeId, syncState } = filters;
  const scope = { ...filters, branchIds: branchId && [branchId] };
  const search = isBlank(filters.search)
    ? undefined
    : createSearch(filters.search, masterOf(store));
  const entities = OPERATION_TYPES.filter(
    (entity) => isAny(filters.entity, entity) && (!search || entity === 'invoices'),
  );

  const mayFindIn = (digest) =>
    (!employeeId || digest.employeeIds.includes(employeeId)) &&
    (!OWN_STATES.includes(syncState) || digest.states.includes(syncState)) &&
    (!search || search.mayFindIn(digest));

  return {
    isSearch: Boolean(search),
    usesDigests: Boolean(search || employeeId) || OWN_STATES.includes(syncState),
    reachesServer: entities.length > 0 && ![...QUEUED_STATES, 'draft'].includes(syncState),

    /** The phone's shifts that are worth reading, newest first. */
    shiftsToRead(digestOf) {
      const queued = new Set(store.queue().map((item) => item.shiftId));
      return store.shifts().filter((shift) => {
        if (entities.length === 0 || !coversShift(scope, shift)) return false;
        if (QUEUED_STATES.includes(syncState)) return queued.has(shift.id);
        return !digestOf(shift) || mayFindIn(digestOf(shift));
      });
    },

    /** A sheet's operations that pass the filters, newest first. */
    operationsIn(sheet) {
      const found = entities.flatMap((entity) =>
        sheet[entity]
          .filter(
            (record) => isAny(employeeId, record.employeeId) && (search?.finds(record) ?? true),
          )
          .map((record) => operationOf(store, sheet.shift, entity, record))
          .filter((operation) => isAny(syncState, operation.syncState)),
      );
      return orderBy(found, ['at', 'record.number'], ['desc', 'desc']);
    },
  };
}
