import mapValues from 'lodash/mapValues.js';
import { currentMaster } from '../master/current.js';
import { booksOwnership } from './ownership.js';

/** The master rows that a sheet can change. Each balance says which credit sales it includes. */
export async function editableTables(db) {
  const master = await currentMaster(db);
  const isFromBooks = await booksOwnership(db);
  const tables = mapValues(master.tables, (rows, table) =>
    rows.filter((row) => !isFromBooks(master, table, row)),
  );
  return { ...tables, customers: tables.customers.map((row) => ({ creditSales: '0', ...row })) };
}
