import { latinDigits } from '#core/numbers.js';
import { withoutBlanks } from '#core/records/index.js';
import { revokeTokens } from './tokens.js';

/** A username as it is stored. Phone keyboards add capitals, spaces and Arabic digits. */
export const plainUsername = (typed) => latinDigits(typed).normalize('NFKC').trim().toLowerCase();

/** A stored user as routes and phones know them. */
export const userFrom = ({ id, username, name, role, allowedBranchIds, employeeId }) =>
  withoutBlanks({
    id,
    username,
    name,
    role,
    allowedBranchIds: JSON.parse(allowedBranchIds),
    employeeId,
  });

export const findUserRow = (db, username) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('username', '=', plainUsername(username))
    .executeTakeFirst();

export async function listUsers(db) {
  const rows = await db.selectFrom('users').selectAll().orderBy('username').execute();
  return rows.map((row) => ({
    ...userFrom(row),
    hasPassword: row.passwordHash !== null,
    revoked: row.revokedAt !== null,
  }));
}

/** Adds a user or replaces their details. It applies to their next request. */
export async function putUser(trx, { id, username, name, role, allowedBranchIds, employeeId }) {
  const details = {
    username: plainUsername(username),
    name: name ?? null,
    role,
    allowedBranchIds: JSON.stringify(allowedBranchIds),
    employeeId: employeeId ?? null,
  };
  await trx
    .insertInto('users')
    .values({ id, ...details })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(details))
    .execute();
}

async function changeAccess(trx, userId, changes) {
  await trx.updateTable('users').set(changes).where('id', '=', userId).execute();
  await revokeTokens(trx, { userId });
}

/** Signs the user out everywhere, and lets a revoked one back in. */
export const setPasswordHash = (trx, userId, passwordHash) =>
  changeAccess(trx, userId, { passwordHash, revokedAt: null });

export const revokeUser = (trx, userId, revokedAt) => changeAccess(trx, userId, { revokedAt });

export const hasUsers = async (db) =>
  Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
