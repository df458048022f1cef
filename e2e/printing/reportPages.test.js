import assert from 'node:assert/strict';
import { masterOf } from '#core/phone/phone.js';
import { reportDocument } from '#core/printing/reportPages.js';
import { EVERY_REPORT } from '#core/reports/definitions.js';
import { reportOnPhone } from '#core/reports/onPhone.js';
import { reportView } from '#core/reports/view.js';
import { createSampler } from '#core/sample/sampler.js';
import { entriesOf } from '#core/sync/entries.js';
import { createTestPhone } from '#core/testing/phone.js';
import { MORNING_MS } from '#core/testing/station.js';
import { DAY_MS } from '#core/time.js';
import { localeFor } from '../testing/strings.js';
import { fonts, paperTest } from './testing/paper.js';
import { LONG_NAMES, tablesWith, YEMENI } from './testing/tables.js';

const DETAILED_SALES = { subject: 'sales', type: 'detailed' };

async function phoneWithAWeek(changes) {
  const phone = await createTestPhone({ tables: tablesWith(changes) });
  const { nextShift } = createSampler({ master: masterOf(phone.store), seed: 3 });
  for (let day = 0; day < 7; day += 1) {
    const openedAt = MORNING_MS + day * DAY_MS;
    const entries = entriesOf(nextShift({ pointId: 'p1', openedAt, invoiceCount: 12 }).sheet);
    await phone.store.commit((tx) =>
      entries.forEach(({ entity, record }) => tx.put(entity, record)),
    );
  }
  return phone;
}

async function onA4(phone, report, language = 'en') {
  const locale = localeFor({ language });
  const query = { ...report, companyId: 'sa', from: '2027-01-01', to: '2027-01-31' };
  const result = await reportOnPhone(phone, query);
  const view = reportView(query, result, { master: masterOf(phone.store), locale });
  return { result, document: await reportDocument(view, { locale, fonts }) };
}

paperTest(
  'a long table has its header on every page, each row once and its totals last',
  async (print, page) => {
    const { result, document } = await onA4(await phoneWithAWeek({}), DETAILED_SALES);
    const { pages, text } = await print(document);
    assert.ok(pages > 2);
    assert.equal(await page.locator('article:has(thead)').count(), pages);
    assert.deepEqual(
      text.match(/D00-\d+/g),
      result.rows.flatMap(({ number }) => number ?? []),
    );
    assert.ok(text.endsWith(localeFor().money(result.totals.total)));
    assert.ok(text.includes('<b>A&B</b>'));
  },
);

paperTest('a report that lists only some of its rows says so', async (print) => {
  const { result, document } = await onA4(await phoneWithAWeek({}), {
    ...DETAILED_SALES,
    limit: 5,
  });
  assert.ok((await print(document)).text.includes(`Lists the first 5 of ${result.rowCount} rows`));
});

paperTest(
  'every report keeps to its pages, with the longest names and large figures',
  async (print, page) => {
    const phone = await phoneWithAWeek({ ...LONG_NAMES, ...YEMENI });
    for (const report of EVERY_REPORT) {
      for (const language of ['en', 'ar']) {
        const { document } = await onA4(phone, report, language);
        const { pages, spilled, text, fitsEnlarged } = await print(document);
        const planned = await page.locator('article').count();
        assert.deepEqual([pages, spilled, await fitsEnlarged()], [planned, [], true]);
        assert.doesNotMatch(text, /\[missing|undefined|NaN/);
      }
    }
  },
);
