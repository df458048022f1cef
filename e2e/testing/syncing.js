import assert from 'node:assert/strict';
import { eventually } from './browserTest.js';
import { saveSale, typeSale } from './selling.js';
import { openShift, showShift } from './shiftWork.js';

/** For a supervisor or an admin, who must name a team. */
export const openForAhmed = (phone) => openShift(phone, { team: [/^(Ahmed|أحمد)/] });

/** From anywhere to Home, by way of one cash sale. */
export async function sellLitres(phone, qty, meter = '1A') {
  await phone.open('NewSale');
  await typeSale(phone, { meter, qty });
  await saveSale(phone);
  await phone.home();
}

/** Waits until the untouched point's invoices on the server have exactly these totals. */
export const seeOnServer = (server, totals) =>
  eventually(async () => {
    const invoices = await server.list('invoices');
    assert.deepEqual(invoices.map(({ total }) => total).sort(), [...totals].sort());
    return invoices;
  });

/** On Home. */
export const seeWaiting = (phone, count) =>
  phone.see(String(count), phone.group(phone.t('home.invoicesWaiting')));

export async function syncNow(phone) {
  await phone.open('Sync');
  await phone.tap(phone.t('sync.now'));
}

/** From anywhere. Gives the open shift's hand-over file. */
export async function shareShift(phone) {
  await showShift(phone);
  await phone.tap(phone.t('shift.byFile'));
  return phone.sharedFile(() => phone.tap(phone.t('handOver.share')));
}

/** On the hand-over screen. */
export const pickHandOver = (phone, file) =>
  phone.pickFile(file, () => phone.tap(phone.t('handOver.pick')));

export async function takeIn(phone, file) {
  await pickHandOver(phone, file);
  await phone.tap(phone.t('handOver.take'));
  await phone.see(phone.t('handOver.taken'));
  await phone.tap(phone.t('common.ok'));
}
