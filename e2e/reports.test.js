import assert from 'node:assert/strict';
import { printOut } from './printing/testing/paper.js';
import { browserTest, eventually } from './testing/browserTest.js';
import { sell } from './testing/selling.js';
import { openShift } from './testing/shiftWork.js';

async function openReportsAtFirstPoint(phone) {
  await phone.open('Reports');
  await phone.tap('Filters');
  await phone.select('Point', 'Island 1');
}

async function seeSales(phone, total, coverage) {
  await phone.see(phone.t(`reports.coverage.${coverage}`));
  await phone.see(total, phone.group('Total sales'));
}

/** The page that `act` sends to the browser's print dialog. */
async function printedBy({ page }, act) {
  await page.evaluate(() => {
    function catchPrint({ target: { contentWindow, srcdoc } }) {
      if (contentWindow) contentWindow.print = () => (window.printed = srcdoc);
    }
    document.addEventListener('load', catchPrint, { capture: true });
  });
  await act();
  return eventually(
    async () => (await page.evaluate(() => window.printed)) ?? assert.fail('Nothing was printed.'),
  );
}

browserTest(
  'acceptance check 9: a report of every phone’s sales, synced or not, becomes a PDF',
  async ({ server, newPhone }) => {
    const cashier = await newPhone({ as: 'cashier' });
    await openShift(cashier, { point: 'Island 1' });
    await cashier.open('NewSale');
    await sell(cashier, { qty: '10' });
    await eventually(async () => assert.equal((await server.list('invoices')).length, 1));

    const phone = await newPhone({ as: 'admin' });
    await openReportsAtFirstPoint(phone);
    await seeSales(phone, '23.30', 'server');

    await phone.open('Settings');
    await phone.choose(phone.t('settings.syncMode.endOfShift'));
    await phone.open('NewSale');
    await sell(phone, { qty: '20' });
    await openReportsAtFirstPoint(phone);
    await phone.choose('Detailed');
    await seeSales(phone, '69.90', 'both');

    await phone.offline();
    await seeSales(phone, '69.90', 'phone');
    const html = await printedBy(phone, () => phone.tap('Export PDF'));
    const paper = await phone.page.context().newPage();
    const { pdf, text } = await printOut(paper, { html, widthMm: 297 });
    assert.match(pdf, /^%PDF-.*IBMPlexSansArabic/s);
    assert.match(
      text,
      /Detailed sales report .* D01-0001 .* D02-0001 .* Total 30.000 60.78 9.12 69.90/,
    );
    await paper.close();

    await phone.choose('Settlements');
    await phone.see('Nothing to report');
    assert.ok(await phone.find('button', 'Export PDF').isDisabled());
  },
);
