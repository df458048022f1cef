import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startStation } from '../records/testing/station.js';
import { changeUser, checkNewUser } from './administer.js';

const cashier = { username: 'ali', role: 'cashier', allowedBranchIds: ['north'], employeeId: 'e2' };

test('a user who could not work is refused, with the cause', async (t) => {
  const { db, changeMaster } = await startStation(t);
  await changeMaster('employees', 'e3', { removed: true });
  assert.equal((await checkNewUser(db, cashier)).username, 'ali');
  for (const [details, cause] of [
    [{ username: 'CASHIER' }, /already a user/],
    [{ username: ' ' }, /"username" is not valid/],
    [{ allowedBranchIds: [] }, /at least one branch/],
    [{ allowedBranchIds: ['north', 'east'] }, /no "east" among the branches/],
    [{ employeeId: undefined }, /needs an employee/],
    [{ employeeId: 'e3' }, /no "e3" among the employees/],
    [{ employeeId: 'e4' }, /works at "south"/],
  ]) {
    await assert.rejects(checkNewUser(db, { ...cashier, ...details }), cause);
  }
  await assert.rejects(changeUser(db, 'nobody', { role: 'admin' }), /no user "nobody"/);
});
