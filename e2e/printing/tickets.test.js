import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reverseInvoice, voidInvoice } from '#core/phone/corrections.js';
import { masterOf } from '#core/phone/phone.js';
import { countPrint, isReprint } from '#core/phone/printing.js';
import { receiptOf } from '#core/printing/receipt.js';
import { slipOf } from '#core/printing/slip.js';
import { ticketDocument } from '#core/printing/ticketPage.js';
import { MORNING_COUNT, settle, workWholeMorning } from '#core/settlement/testing/counts.js';
import { createTestPhone, openAt, pay, sell } from '#core/testing/phone.js';
import { localeFor } from '../testing/strings.js';
import { fonts, paperTest } from './testing/paper.js';
import { LONG_NAMES, tablesWith, YEMENI } from './testing/tables.js';

const UNTAXED = { companies: { vatNumber: undefined, address: undefined } };

function ticketOf({ store }, record, locale = localeFor()) {
  const context = { sheet: store.sheet(record.shiftId), master: masterOf(store), locale };
  return record.number
    ? receiptOf(record, { ...context, isCopy: isReprint(store, 'invoices', record) })
    : slipOf(record, context);
}

function onRoll(phone, record, { paperMm = 58, ...settings } = {}) {
  const locale = localeFor(settings);
  return ticketDocument(ticketOf(phone, record, locale), { paperMm, locale, fonts });
}

async function sold(sale, changes = UNTAXED) {
  const phone = await createTestPhone({ tables: tablesWith(changes) });
  await phone.store.commit((tx) => tx.set('invoiceCounter', 141));
  const invoice = await sell(phone, await openAt(phone), sale);
  const undo = (action) =>
    action(phone, invoice.shiftId, { invoiceId: invoice.id, reason: 'Twice' });
  return { phone, invoice, undo };
}

paperTest('a receipt shows each payment, the coupon’s serial and the change', async (print) => {
  const payments = [
    pay('coupon', '50', 'sar', 'C-77'),
    pay('network', '32.5'),
    pay('cash', '20', 'usd'),
  ];
  const { phone, invoice } = await sold({ amount: '150', customerId: 'c2', payments });
  const { text } = await print(await onRoll(phone, invoice));
  assert.match(text, /Customer <b>A&B<\/b> .* Tax 15% 19.57 Total 150.00 SAR Coupon 50.00 /);
  assert.match(text, /serial C-77 Card 32.50 Cash 20.00 USD At rate 3.75 75.00 Change 7.50 /);
  assert.doesNotMatch(text, /COPY|\p{Script=Arabic}/u);
});

paperTest('a reprint has the original figures and names, marked COPY', async (print) => {
  const { phone, invoice } = await sold({ qty: '10', methodId: 'credit', customerId: 'c1' });
  const first = await print(await onRoll(phone, invoice));
  await countPrint(phone.store, 'invoices', invoice);
  const renamed = tablesWith({ ...LONG_NAMES, ...UNTAXED, products: { price: '2.400' } });
  await phone.store.commit((tx) => tx.set('master', renamed));

  const { text } = await print(await onRoll(phone, invoice));
  assert.match(text, /COPY .* Desert Haulage .* 2.33 .* 23.30/);
  assert.equal(text.replace('COPY ', ''), first.text);
});

paperTest('1,450,000 fits the 48 mm that a 58 mm printer prints', async (print, page) => {
  const { phone, invoice } = await sold({ qty: '1000' }, YEMENI);
  const { spilled, drawn, pages } = await print(await onRoll(phone, invoice));
  assert.deepEqual([spilled, await drawn('1,450,000 YER'), pages], [[], '1,450,000 YER', 1]);
  assert.ok((await page.locator('body').boundingBox()).width <= (48 * 96) / 25.4);
});

paperTest('an Arabic receipt has its own font, and numbers and signs in order', async (print) => {
  const { phone, undo } = await sold({ amount: '7.5' });
  const reversal = await undo(reverseInvoice);
  const { pdf, text, drawn } = await print(await onRoll(phone, reversal, { language: 'ar' }));
  assert.match(text, /إشعار دائن/);
  assert.equal(await drawn('D03-0142'), 'D03-0142');
  assert.equal(await drawn('-7.50'), '-7.50');
  assert.equal(await drawn('بنزين 91'), `91 ${[...'بنزين'].reverse().join('')}`);
  for (const font of pdf.match(/\/BaseFont \S+/g)) assert.match(font, /IBMPlexSansArabic/);

  const eastern = await print(await onRoll(phone, reversal, { language: 'ar', digits: 'arabic' }));
  assert.equal(await eastern.drawn('-٧٫٥٠'), '-٧٫٥٠');
});

paperTest(
  'a tax invoice has its Arabic fields and QR code on an English phone',
  async (print, page) => {
    const { phone, invoice } = await sold({ qty: '10' }, {});
    const { text } = await print(await onRoll(phone, invoice));
    for (const required of [
      'فاتورة ضريبية مبسطة',
      'وقود نجد',
      'طريق الملك فهد، الرياض',
      'الرقم الضريبي 310122393500003',
      'VAT 15% ضريبة القيمة المضافة 3.04',
      'الإجمالي 23.30',
    ]) {
      assert.ok(text.includes(required), required);
    }
    assert.ok(await page.$eval('img', (image) => image.naturalWidth > 0));
    assert.match(
      Buffer.from(ticketOf(phone, invoice).qr, 'base64').toString(),
      /وقود نجد.*23.30.*3.04/s,
    );
  },
);

test('a voided invoice says so, and has no QR code', async () => {
  const { phone, undo } = await sold({ qty: '10' }, {});
  const { stamps, qr } = ticketOf(phone, await undo(voidInvoice));
  assert.deepEqual([stamps, qr], [['VOID'], undefined]);
});

paperTest('a slip leads line by line to the shortage, and tells of its revision', async (print) => {
  const phone = await createTestPhone();
  const shift = await workWholeMorning(phone);
  const { text } = await print(await onRoll(phone, await settle(phone, shift, MORNING_COUNT)));
  assert.match(
    text,
    /Metered 2,000 L Test litres -20 L Invoiced -294.377 L Meter sales 1,685.623 L/,
  );
  assert.match(
    text,
    /2,837.50 Float 200.00 Safe drops -2,000.00 Expenses -30.00 Drawer should hold 1,007.50/,
  );
  assert.match(
    text,
    /counted 2,905.00 Cash expected -2,912.50 .* Shortage -7.50 SAR .*signature .*signature/,
  );

  const revised = await settle(phone, shift, { sar: '1007.5', reason: 'Found in the till' });
  const again = await print(await onRoll(phone, revised));
  assert.match(
    again.text,
    /REVISED .* No difference 0.00 SAR .* Found in the till Difference before -7.50/,
  );
});

paperTest('the longest names still give one page with nothing cut off', async (print) => {
  const phone = await createTestPhone({ tables: tablesWith(LONG_NAMES) });
  const shift = await workWholeMorning(phone);
  const settlement = await settle(phone, shift, MORNING_COUNT);
  const onCredit = phone.store.sheet(shift.id).invoices.find(({ customerId }) => customerId);
  for (const record of [onCredit, settlement]) {
    for (const [language, paperMm] of [
      ['en', 58],
      ['ar', 58],
      ['en', 80],
      ['ar', 80],
    ]) {
      const paper = await print(await onRoll(phone, record, { language, paperMm }));
      assert.deepEqual([paper.pages, paper.spilled, await paper.fitsEnlarged()], [1, [], true]);
    }
  }
});
