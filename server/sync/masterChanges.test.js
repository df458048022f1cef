import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settle } from '#core/settlement/testing/counts.js';
import { closeAt, handOverAt, openAt, sell } from '#core/testing/phone.js';
import { openForecourt } from './testing/forecourt.js';

const yearOf = (year) => ({
  companyId: 'sa',
  start: `${year}-01-01`,
  end: `${year}-12-31`,
  closed: false,
});

async function closeYear({ changeMaster }) {
  await changeMaster('fiscalYears', 'sa-2027', { closed: true });
  await changeMaster('fiscalYears', 'sa-2028', yearOf(2028));
}

const CHANGES = {
  'the employee who took over moved to another branch': ({ changeMaster }) =>
    changeMaster('employees', 'e3', { branchId: 'south' }),
  'its employee and meter were removed': async ({ changeMaster }) => {
    await changeMaster('employees', 'e3', { removed: true });
    await changeMaster('meters', 'm3', { removed: true });
  },
  'its fiscal year was replaced': async ({ changeMaster }) => {
    await changeMaster('fiscalYears', 'sa-2027', { removed: true });
    await changeMaster('fiscalYears', 'FY27', yearOf(2027));
  },
};

for (const [changed, change] of Object.entries(CHANGES)) {
  test(`an offline shift is taken and settled though ${changed}`, async (t) => {
    const forecourt = await openForecourt(t);
    const phone = await forecourt.phone('supervisor');
    phone.goOffline();
    const shift = await openAt(phone);
    await handOverAt(phone, shift, '1050');
    await sell(phone, shift, { qty: '10' });
    await closeAt(phone, shift, '1100');
    await change(forecourt);
    await phone.goOnline();
    await phone.engine.refreshMaster();

    await sell(phone, shift, { qty: '5', employeeId: 'e3' });
    for (const employeeId of ['e1', 'e3'])
      await settle(phone, shift, { employeeId, sar: '116.50' });
    await forecourt.settle();
    assert.deepEqual(phone.store.queue(), []);
    assert.equal((await forecourt.balances()).safe, '233.00');
  });
}

test('an admin finishes a shift that was left open in a closed year, and frees its point', async (t) => {
  const forecourt = await openForecourt(t);
  const phone = await forecourt.phone('supervisor');
  const shift = await openAt(phone);
  await forecourt.settle();
  await closeYear(forecourt);
  await phone.engine.refreshMaster();
  const readOnly = { code: 'fiscalYearClosed' };
  await assert.rejects(closeAt(phone, shift, '1100'), readOnly);

  await phone.signIn('admin');
  await assert.rejects(sell(phone, shift, { qty: '10' }), readOnly);
  await closeAt(phone, shift, '1100');
  await settle(phone, shift, { sar: '233' });
  await forecourt.settle();
  await phone.fix('postInOpenYear');
  await forecourt.settle();
  assert.deepEqual(phone.store.queue(), []);
  assert.equal((await forecourt.held()).sheets[0].shift.state, 'closed');
  assert.equal((await forecourt.balances()).safe, '233.00');
  await assert.rejects(settle(phone, shift, { sar: '200', reason: 'Counted again' }), readOnly);
});

test('a supervisor carries on with a shift that an admin posted, once its year is open again', async (t) => {
  const forecourt = await openForecourt(t);
  const phone = await forecourt.phone('admin');
  const shift = await openAt(phone);
  await closeYear(forecourt);
  await forecourt.settle();
  await phone.engine.refreshMaster();
  await phone.fix('postInOpenYear');
  await forecourt.settle();
  await forecourt.changeMaster('fiscalYears', 'sa-2027', { closed: false });

  const supervisor = await forecourt.phone('supervisor');
  await closeAt(supervisor, shift, '1100');
  await forecourt.settle();
  assert.deepEqual([supervisor.store.queue(), (await forecourt.held()).litres], [[], '100.000']);
});
