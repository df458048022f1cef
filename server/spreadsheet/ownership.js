import { LINKED_TABLES, linkedCompanyIds } from '../books/links.js';

/** Gives a test of whether a row comes from a linked accounting system, and so not from a sheet. */
export async function booksOwnership(db) {
  const companyIds = await linkedCompanyIds(db);
  return (master, table, row) =>
    LINKED_TABLES.includes(table) &&
    companyIds.includes(row.companyId ?? master.companyOf(row.branchId).id);
}
