import mapValues from 'lodash/mapValues.js';

/** The master tables that a linked company takes from its books, and no longer from an import. */
export const LINKED_TABLES = ['currencies', 'fiscalYears', 'products', 'customers', 'employees'];

const JSON_COLUMNS = ['settings', 'usernames', 'masterProblem', 'outage'];

const converted = (fields, convert) =>
  mapValues(fields, (value, column) => (JSON_COLUMNS.includes(column) ? convert(value) : value));

/** A link's `settings` hold its password, so a link is never logged or sent whole. */
export async function listLinks(db) {
  const rows = await db.selectFrom('booksLinks').selectAll().orderBy('companyId').execute();
  return rows.map((row) => converted(row, JSON.parse));
}

export const linkOf = async (db, companyId) =>
  (await listLinks(db)).find((link) => link.companyId === companyId);

export const linkedCompanyIds = async (db) => (await listLinks(db)).map((link) => link.companyId);

export const addLink = (trx, link) =>
  trx
    .insertInto('booksLinks')
    .values(converted({ usernames: [], ...link }, JSON.stringify))
    .execute();

export const changeLink = (trx, companyId, changes) =>
  trx
    .updateTable('booksLinks')
    .set(converted(changes, JSON.stringify))
    .where('companyId', '=', companyId)
    .execute();

export const removeLink = (trx, companyId) =>
  trx.deleteFrom('booksLinks').where('companyId', '=', companyId).execute();
