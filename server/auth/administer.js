import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import * as field from '#core/records/fields.js';
import { parseWith } from '#core/records/index.js';
import { mayEnterBranch, ROLES } from '#core/roles.js';
import { timestamp } from '#core/time.js';
import { commit } from '../db/commit.js';
import { currentMaster } from '../master/current.js';
import { unknownId } from '../master/unknownId.js';
import { hashPassword } from './passwords.js';
import {
  findUserRow,
  listUsers,
  plainUsername,
  putUser,
  revokeUser,
  setPasswordHash,
  userFrom,
} from './users.js';

const userSchema = z.object({
  id: field.code,
  username: z.string().transform(plainUsername).pipe(field.code),
  name: field.name.optional(),
  role: z.enum(ROLES),
  allowedBranchIds: z.array(field.code).default([]),
  employeeId: field.code.optional(),
});

function requireInUse(master, table, id) {
  const row = master.get(table, id);
  if (row && !row.removed) return row;
  throw unknownId(master, table, id);
}

function checkedUser(details, master) {
  const user = parseWith(userSchema, details);
  for (const id of user.allowedBranchIds) requireInUse(master, 'branches', id);
  if (user.role !== 'admin' && user.allowedBranchIds.length === 0) {
    throw new Error(`A ${user.role} needs at least one branch (--branches).`);
  }
  if (user.employeeId) {
    const { id, branchId } = requireInUse(master, 'employees', user.employeeId);
    if (!mayEnterBranch(user, branchId)) {
      throw new Error(`Employee "${id}" works at "${branchId}", which is not among the branches.`);
    }
  } else if (user.role === 'cashier') {
    throw new Error('A cashier sells in their own name, and so needs an employee (--employee).');
  }
  return user;
}

export async function requireUser(db, username) {
  const row = await findUserRow(db, username);
  if (!row) throw new Error(`There is no user "${username}".`);
  return userFrom(row);
}

const isWorkingAdmin = ({ role, hasPassword, revoked }) =>
  role === 'admin' && hasPassword && !revoked;

/** A commit that is undone if it leaves nobody to set up phones. */
const keepingAnAdmin = (db, change) =>
  commit(db, async (trx) => {
    await change(trx);
    if (!(await listUsers(trx)).some(isWorkingAdmin)) {
      throw new Error('That would leave no admin. Add another one first.');
    }
  });

/** Refuses details that `addUser` would, so that nobody is asked for a password in vain. */
export async function checkNewUser(db, details) {
  if (await findUserRow(db, details.username)) {
    throw new Error(`There is already a user "${details.username}".`);
  }
  return checkedUser({ id: randomUUID(), ...details }, await currentMaster(db));
}

export async function addUser(db, details, password) {
  const passwordHash = await hashPassword(password);
  await commit(db, async (trx) => {
    const user = await checkNewUser(trx, details);
    await putUser(trx, user);
    await setPasswordHash(trx, user.id, passwordHash);
  });
}

export const changeUser = (db, username, changes) =>
  keepingAnAdmin(db, async (trx) => {
    const user = await requireUser(trx, username);
    await putUser(trx, checkedUser({ ...user, ...changes }, await currentMaster(trx)));
  });

export async function resetPassword(db, user, password) {
  const passwordHash = await hashPassword(password);
  await commit(db, (trx) => setPasswordHash(trx, user.id, passwordHash));
}

export const endAccess = (db, user, nowMs) =>
  keepingAnAdmin(db, (trx) => revokeUser(trx, user.id, timestamp(nowMs)));
