import mapValues from 'lodash/mapValues.js';
import { indexMaster } from '#core/master.js';
import { idKeyOf } from './words.js';

/** The master data as an import would leave it, built up row by row over what is stored. */
export function createDraft(stored) {
  const rows = mapValues(stored.tables, (table) => new Map(table.map((row) => [row.id, row])));
  const ids = mapValues(
    stored.tables,
    (table) => new Map(table.map(({ id }) => [idKeyOf(id), id])),
  );
  const idOf = (table, typed) => (rows[table].has(typed) ? typed : ids[table].get(idKeyOf(typed)));
  return {
    idOf,
    /** Makes an id known ahead of its row, so that sheets can name each other in any order. */
    claimId(table, typed) {
      if (!idOf(table, typed)) ids[table].set(idKeyOf(typed), typed);
      return idOf(table, typed);
    },
    get: (table, id) => rows[table].get(id),
    put: (table, row) => rows[table].set(row.id, row),
    toMaster: () => indexMaster(mapValues(rows, (table) => [...table.values()])),
  };
}
