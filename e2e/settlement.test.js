import assert from 'node:assert/strict';
import { browserTest, eventually } from './testing/browserTest.js';
import { saveSale, sell } from './testing/selling.js';
import { drawerLabel, post, seeResult, takeMeterSales } from './testing/settling.js';
import { closeShift, onMeter, openShift } from './testing/shiftWork.js';

const AHMED = 'Ahmed Al-Harbi';

/** `work` gets a supervisor's `phone`, on which Ahmed's shift is open at 1000. */
function shiftTest(name, work) {
  async function inOpenShift({ server, newPhone }) {
    const phone = await newPhone({ as: 'supervisor' });
    await openShift(phone, { team: [AHMED] });
    await work({ phone, t: phone.t, server, newPhone });
  }
  browserTest(name, inOpenShift, { freshServer: true });
}

async function openFromList(phone, state) {
  await phone.open('Settlements');
  await phone.tap(`${AHMED} · ${phone.t(`settlement.states.${state}`)}`, phone.group('Island 1'));
}

shiftTest(
  'acceptance check 7: a plain shift of 120 L takes one tap, a count and Post',
  async ({ phone, t, server }) => {
    await closeShift(phone, { '1A': '1120' });
    await phone.see('120 L', phone.group('1A · Petrol 95'));
    await takeMeterSales(phone);
    await phone.fill(drawerLabel(phone), '279.60');
    await post(phone);
    await seeResult(phone, 'balanced', '0');
    await phone.see(t('common.syncStates.synced'));
    const [{ lines }] = await server.list('settlements');
    assert.deepEqual([lines[0].qty, lines[0].cash], ['120.000', '279.60']);
  },
);

shiftTest(
  'acceptance check 8: 480 counted against 500 is a shortage of 20',
  async ({ phone, t, server }) => {
    await phone.open('NewSale');
    await sell(phone, { amount: '500' });
    await closeShift(phone, { '1A': '1214.6' });

    await phone.tap(t('settlement.post'));
    await phone.see(t('errors.cashNotCounted', { code: 'SAR' }));
    await phone.fill(drawerLabel(phone), '48o');
    await phone.tap(t('settlement.post'));
    await phone.see(t('errors.notANumber', { value: '48o' }));
    assert.equal(await phone.field(drawerLabel(phone)).inputValue(), '48o');

    await phone.fill(drawerLabel(phone), '480');
    await seeResult(phone, 'shortage', '20');
    await phone.choose(t('settlement.outcomes.writtenOff'));
    await post(phone);
    await phone.see(t('common.syncStates.synced'));
    const [{ difference, shortageOutcome }] = await server.list('settlements');
    assert.deepEqual([difference, shortageOutcome], ['-20.00', 'writtenOff']);
  },
);

shiftTest(
  'a half-done count by notes survives a restart, and its gap must be explained',
  async ({ phone, t }) => {
    const pieces = (face) => t('settlement.cash.pieces', { face, code: 'SAR' });
    await closeShift(phone, { '1A': '1100', '1B': '1003' });
    await phone.offline();
    await phone.choose(t('settlement.cash.ways.notes'));
    await phone.fill(pieces('100'), '2');
    await phone.fill(pieces('10'), '3');
    await openFromList(phone, 'counting');
    await phone.reload();
    await phone.signIn('supervisor');

    await openFromList(phone, 'counting');
    await phone.fill(pieces('0.50'), '6');
    await seeResult(phone, 'surplus', '233');
    await phone.see(t('settlement.notFinal'));
    await phone.tap(t('settlement.post'));
    await phone.see(t('errors.gapUnexplained', { qty: '3' }));

    await phone.tap(t('settlement.gap.explain', { meter: '1B' }));
    await phone.tap(t('settlement.gap.fixes.accepted'));
    await phone.fill(onMeter(phone, 'common.reason', '1B'), 'The hose leaked');
    await takeMeterSales(phone);
    await post(phone);
    await seeResult(phone, 'balanced', '0');
    await phone.see('The hose leaked');
  },
);

shiftTest(
  'a wrong closing is corrected in a revision that says who and why',
  async ({ phone, t, server }) => {
    await closeShift(phone, { '1A': '2100' });
    await takeMeterSales(phone);
    await phone.fill(drawerLabel(phone), '1864');
    await post(phone);
    await seeResult(phone, 'shortage', '699');

    await phone.tap(t('settlement.revise'));
    await phone.tap(t('settlement.gap.explain', { meter: '1A' }));
    await phone.tap(t('settlement.gap.fixes.correct'));
    await phone.fill(onMeter(phone, 'shift.closing', '1A'), '1800');
    await phone.fill(t('common.reason'), 'Misread');
    await phone.tap(t('common.save'));
    await seeResult(phone, 'balanced', '0');
    await phone.tap(t('settlement.post'));
    await phone.see(t('errors.reasonRequired'));
    await phone.fill(t('settlement.revisionReason'), 'The closing was 1800');
    await post(phone);

    const history = await phone.group(t('settlement.history')).innerText();
    assert.match(history, /supervisor · \d.*The closing was 1800.*Shortage 699\.00 SAR/s);
    await phone.see(t('common.syncStates.synced'));
    const [{ revision, difference }] = await server.list('settlements');
    assert.deepEqual([revision, difference], [2, '0.00']);
  },
);

shiftTest(
  'an awaited phone is named, and its late invoice calls for a revision',
  async ({ phone, t, server, newPhone }) => {
    const cashier = await newPhone({ as: 'cashier', deviceName: 'Pump phone' });
    await cashier.open('NewSale');
    await sell(cashier, { qty: '10' });
    const [{ deviceCode: code }] = await eventually(async () => {
      const signOffs = await server.list('signOffs');
      assert.equal(signOffs.length, 1);
      return signOffs;
    });
    await cashier.offline();
    await sell(cashier, { qty: '20', payments: [{ method: 'Card' }] });

    await closeShift(phone, { '1A': '1100' });
    await phone.see(t('settlement.awaited.selling', { phone: 'Pump phone', code }));
    await takeMeterSales(phone);
    await phone.fill(drawerLabel(phone), '186.40');
    await phone.tap(t('settlement.post'));
    await phone.tap(t('settlement.postEarly.confirm'));
    await phone.see(t('common.syncStates.synced'));
    await seeResult(phone, 'shortage', '46.60');

    await phone.home();
    await cashier.online();
    await phone.see(t('home.revisionDue', { point: 'Island 1' }));
    await openFromList(phone, 'needsRevision');
    await phone.see(t('settlement.changes.lateInvoice', { subject: `${code}-0002 · 46.60 SAR` }));
    await phone.tap(t('settlement.revise'));
    await phone.fill(t('settlement.revisionReason'), 'Late card sale');
    await post(phone);
    await seeResult(phone, 'balanced', '0');
    await phone.see('233.00 SAR', phone.group(t('settlement.sales')));
  },
);

shiftTest(
  'gaps close with a missing invoice and the reversal of one keyed twice',
  async ({ phone, t }) => {
    const fix = async (meter, way) => {
      await phone.tap(t('settlement.gap.explain', { meter }));
      await phone.tap(t(`settlement.gap.fixes.${way}`));
    };
    await phone.open('NewSale');
    await sell(phone, { meter: '1B', qty: '10' });
    await closeShift(phone, { '1A': '1200' });

    await fix('1A', 'invoice');
    await phone.fill(t('common.qty'), '200');
    await phone.choose('Credit');
    await phone.select(t('common.customer'), 'Al Sahra Transport');
    await saveSale(phone);
    await phone.back();

    await fix('1B', 'review');
    await phone.tap('D01-0001 21.80');
    await phone.tap(t('sale.reversing.action'));
    await phone.fill(t('common.reason'), 'Keyed twice');
    await phone.tap(t('sale.reversing.confirm'));

    await openFromList(phone, 'notStarted');
    await phone.fill(drawerLabel(phone), '0');
    await post(phone);
    await seeResult(phone, 'balanced', '0');
    await phone.see('466.00 SAR', phone.group(t('settlement.sales')));
  },
);
