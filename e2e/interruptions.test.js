import assert from 'node:assert/strict';
import { freshServerTest } from './testing/browserTest.js';
import { saveSale, sell, typeSale } from './testing/selling.js';
import { closeShift, openShift, showShift } from './testing/shiftWork.js';
import { openForAhmed, seeOnServer, syncNow } from './testing/syncing.js';

const CLOSING = 'Closing reading 1A';

/** A phone pulls as soon as its network is back, whatever screen it shows. */
async function reconnect(phone) {
  await phone.offline();
  await phone.online();
}

async function startClosing(phone) {
  await showShift(phone);
  await phone.tap('Close shift');
}

freshServerTest(
  'unfinished sales stay in their shift when another phone closes it',
  async ({ server, newPhone }) => {
    const cashier = await newPhone({ as: 'cashier' });
    await openShift(cashier);
    await cashier.open('NewSale');
    await sell(cashier, { qty: '10' });
    await cashier.tap('Last receipt');
    await cashier.see('23.30 SAR');
    await cashier.tap('Next sale');
    await typeSale(cashier, { meter: '1B', qty: '5' });
    await cashier.tap('Keep as draft');
    await cashier.see('Drafts (1)');
    await typeSale(cashier, { qty: '20' });
    await seeOnServer(server, ['23.30']);

    const supervisor = await newPhone({ as: 'supervisor' });
    await closeShift(supervisor, { '1A': '1030' });
    await openForAhmed(supervisor);
    await syncNow(supervisor);
    await supervisor.see('Everything is synced');

    await reconnect(cashier);
    await cashier.tap('Finish the sale');
    await saveSale(cashier);
    const [late, first] = await seeOnServer(server, ['23.30', '46.60']);
    assert.equal(late.shiftId, first.shiftId);
    await cashier.back();
    assert.equal(await cashier.field('Litres').inputValue(), '');

    await cashier.home();
    await cashier.tap('View the drafts');
    await cashier.see('Meter 1B');
  },
);

freshServerTest(
  'closings outlive a restart, until another phone closes the shift',
  async ({ newPhone }) => {
    const phone = await newPhone({ as: 'supervisor' });
    await openForAhmed(phone);
    await startClosing(phone);
    await phone.fill(CLOSING, '1050');
    await phone.back();
    await phone.tap('Discard');
    await phone.at('Shift');
    await phone.tap('Close shift');
    assert.equal(await phone.field(CLOSING).inputValue(), '');
    await phone.fill(CLOSING, '1120');

    const other = await newPhone({ as: 'admin' });
    await phone.reload();
    await phone.signIn('supervisor');
    await startClosing(phone);
    assert.equal(await phone.field(CLOSING).inputValue(), '1120');

    await closeShift(other, { '1A': '1130' });
    await syncNow(other);
    await other.see('Everything is synced');
    await reconnect(phone);
    await phone.tap('View the shift');
    await phone.see('1,000 to 1,130');
  },
);
