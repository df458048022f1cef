import assert from 'node:assert/strict';
import { browserTest, eventually } from './testing/browserTest.js';
import { saveSale, sell, typeSale } from './testing/selling.js';
import { openShift } from './testing/shiftWork.js';

const showsCards = (phone, titles) =>
  eventually(async () =>
    assert.deepEqual(await phone.page.getByRole('heading', { level: 2 }).allInnerTexts(), titles),
  );

browserTest(
  'a shift’s work is found offline by search and filters, and opened',
  async ({ newPhone }) => {
    const phone = await newPhone({ as: 'cashier' });
    const { t } = phone;
    await phone.offline();
    await openShift(phone);
    await phone.open('NewSale');
    await sell(phone, { qty: '10' });
    await typeSale(phone, { qty: '20' });
    await phone.tap(t('sale.keepDraft'));
    const draft = t('sale.draftOn', { meter: '1A' });

    await phone.open('Operations');
    await phone.tap(t('operations.filters'));
    await phone.select(t('common.point'), 'Island 1');
    await phone.choose(t('operations.types.invoices'));
    const number = await phone.page.getByRole('heading', { name: /-0001$/ }).innerText();
    await showsCards(phone, [draft, number]);
    await phone.see(t('operations.incomplete'));
    await phone.select(t('operations.syncState'), t('common.syncStates.draft'));
    await showsCards(phone, [draft]);

    await phone.tap(t('common.continue'), phone.group(draft));
    await saveSale(phone);
    await phone.open('Operations');
    const second = number.replace('0001', '0002');
    await phone.fill(t('common.search'), number.toLowerCase().replace('0001', '٢'));
    await showsCards(phone, [second]);
    await phone.see('46.60 SAR', phone.group(second));
    await phone.see(t('common.syncStates.saved'), phone.group(second));
    await phone.online();
    await phone.see(t('common.syncStates.synced'), phone.group(second));
    await phone.tap(t('operations.open'));
    await phone.at(t('sale.receipt'));

    await phone.open('Operations');
    await phone.choose(t('operations.types.readings'));
    await phone.tap(
      t('operations.open'),
      phone.group(t('operations.readingOf', { meter: '1A' })).first(),
    );
    await phone.see('1,000', phone.group(t('shift.opening')));
  },
);

browserTest(
  'a manager finds old records that only the server holds',
  async ({ server, newPhone }) => {
    const phone = await newPhone({ as: 'manager', size: 'tablet' });
    const { t } = phone;
    const shift = (await server.list('shifts', { pointId: 'olaya-2' })).at(-1);
    const [invoice] = await server.list('invoices', { shiftId: shift.id });
    const settlements = await server.list('settlements', {
      branchId: 'olaya',
      to: shift.businessDate,
    });

    await phone.open('Operations');
    for (const end of ['from', 'to']) {
      await phone.page.getByLabel(t(`common.${end}`), { exact: true }).fill(shift.businessDate);
    }
    await phone.fill(t('common.search'), invoice.number);
    await showsCards(phone, [invoice.number]);
    await phone.tap(t('operations.open'));
    await phone.find('button', t('print.savePdf')).waitFor();
    await phone.back();

    await phone.fill(t('common.search'), '');
    await phone.choose(t('operations.types.settlements'));
    await showsCards(
      phone,
      settlements.map(() => t('common.entities.settlements')),
    );
    await phone.find('button', t('operations.open')).first().click();
    await phone.find('button', t('settlement.printSlip')).waitFor();
  },
);
