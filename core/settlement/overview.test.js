import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postSettlement } from '../phone/settle.js';
import { createTestPhone, sell } from '../testing/phone.js';
import { master } from '../testing/station.js';
import { withGap } from './count.js';
import { overviewOf } from './overview.js';
import { formWith, settle, viewOf, workShift } from './testing/counts.js';

function glance(phone, shift) {
  const { qty, total, netDifference } = overviewOf(phone.store.sheet(shift.id), master);
  return [qty, total, netDifference];
}

test('a shift’s total is the same before settling, after it, and after a late invoice', async () => {
  const phone = await createTestPhone();
  const shift = await workShift(phone, '1100', [{ qty: '10', employeeId: 'e2' }]);
  assert.deepEqual(glance(phone, shift), ['100.000', '233.00', '0.00']);
  await settle(phone, shift, { sar: '200' });
  await settle(phone, shift, { employeeId: 'e2', sar: '25' });
  await sell(phone, shift, { qty: '4.5' });
  assert.deepEqual(glance(phone, shift), ['100.000', '233.00', '-8.00']);
});

test('an accepted gap is no part of the total', async () => {
  const phone = await createTestPhone();
  const shift = await workShift(phone, '1100', [{ qty: '10' }]);
  const [line] = (await viewOf(phone, shift)).employee.lines;
  const form = withGap(formWith({ sar: '23.30' }), line, { outcome: 'accepted', reason: 'Leak' });
  await postSettlement(phone, shift.id, 'e1', form);
  assert.deepEqual(glance(phone, shift), ['100.000', '23.30', '0.00']);
});
