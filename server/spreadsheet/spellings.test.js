import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import writeExcelFile from 'write-excel-file/node';
import { fixed } from '#core/money.js';
import { openOffice } from './testing/office.js';

async function start(t) {
  const office = await openOffice(t);
  const rowsFrom = async (text, options) =>
    (await office.importFiles({ 'sheet.csv': text }, { dryRun: true, ...options })).changes.map(
      ({ row }) => row,
    );
  return { ...office, rowsFrom };
}

const PETROL = {
  id: '95',
  companyId: 'sa',
  name: 'Petrol 95',
  nameAr: 'بنزين 95',
  unit: 'L',
  price: '2.330',
  taxRate: '0.15',
};
const HEADERS = ['Id', 'Company', 'Name', 'Arabic name', 'Price', 'Tax rate'];

test('a sheet gives the same row however Excel or a person saved it', async (t) => {
  const { rowsFrom } = await start(t);
  for (const text of [
    `${HEADERS}\n95,sa,Petrol 95,بنزين 95,2.33,0.15\n`,
    `\uFEFF${HEADERS.join(';')}\r\n95;sa;Petrol 95;بنزين 95;2,330;0,15\r\n`,
    `sep=;\nPrices, taxes, and all;;;\n\n${HEADERS.join(';')};;\n;;;\n95;sa;Petrol 95;بنزين 95;2,33;15 %;;\n;;`,
    `${HEADERS.join('\t')}\r95\tsa\tPetrol 95\tبنزين 95\tSAR 2.33\t15\r`,
    'TAX_RATE, price ,"ID",companyId,NAME,nameAr\n15%, 2.33 ,"95",SA, Petrol\u00A095 ,بنزين 95',
    'المعرّف;الشركه;الإسم;الاسم العربي;السعر;نسبة الضريبة\n٩٥;sa;Petrol 95;بنزين 95;\u200F٢٫٣٣ ر.س.\u200F;١٥٪',
  ]) {
    assert.deepEqual(await rowsFrom(text), [PETROL], text);
  }
});

test('a workbook’s numbers, formula results, dates and truth values are read as shown', async (t) => {
  const { pathOf, importSaved } = await start(t);
  const day = (date) => ({ value: new Date(date), format: 'dd/mm/yyyy' });
  await writeExcelFile([
    { sheet: 'Read me', data: [['Ask Noura before changing prices']] },
    {
      sheet: 'Sheet2',
      data: [['Prices'], [], HEADERS, [95, 'sa', 'Petrol 95', 'بنزين 95', 2.3 + 0.03, 0.15]],
    },
    {
      sheet: 'السنوات المالية',
      data: [
        ['Id', 'Company', 'Start', 'End', 'Closed'],
        [2025, 'sa', day('2025-01-02'), day('2025-12-31'), true],
      ],
    },
  ]).toFile(pathOf('book.xlsx'));

  const { changes, notes } = await importSaved(['book.xlsx']);
  const year = {
    id: '2025',
    companyId: 'sa',
    start: '2025-01-02',
    end: '2025-12-31',
    closed: true,
  };
  assert.deepEqual(
    changes.map(({ row }) => row),
    [year, PETROL],
  );
  assert.deepEqual(notes, ['Read me: it has no "Id" column, and was left out.']);
});

test('an amount is read as any locale or ledger writes it', async (t) => {
  const { rowsFrom } = await start(t);
  const balanceFrom = async (cell) => (await rowsFrom(`Id;Balance\nc1;${cell}`))[0].balance;
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'ar-SA-u-nu-arab', 'fa-IR');
  const property = fc.asyncProperty(locales, fc.integer(), async (locale, halalas) => {
    const amount = fixed(`${halalas}e-2`, 2);
    const written = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }).format(amount);
    assert.equal(await balanceFrom(written), amount);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
  for (const cell of ['(1,200.50)', '1200.5-', '-SAR 1,200.50'])
    assert.equal(await balanceFrom(cell), '-1200.50');
});

test('1.250 and 1,250 are read by the rest of the sheet or an option, and never guessed', async (t) => {
  const { rowsFrom } = await start(t);
  const readingFrom = async (lines, options) =>
    (await rowsFrom(`Id;Last reading\n${lines}`, options))[0].lastReading;
  assert.equal(await readingFrom('m1;1.250\nm2;7,5'), '1250.000');
  assert.equal(await readingFrom('m1;1,250\nm2;1.000.000'), '1.250');
  assert.equal(await readingFrom('m1;1,250\nm2;7.5'), '1250.000');
  assert.equal(await readingFrom('m1;1,250', { decimalMark: ',' }), '1.250');
  for (const lines of ['m1;1.250', 'm1;1,250', 'm1;1.250\nm2;7,5\nm3;7.5']) {
    await assert.rejects(
      readingFrom(lines),
      /row 2, Last reading: "1.250" can be 1250 .* --decimal-mark/,
    );
  }
  await assert.rejects(rowsFrom('Id,Credit limit\nc1,6.000'), /can be 6000/);
});

test('dates are read in any usual spelling, unless day and month cannot be told apart', async (t) => {
  const { rowsFrom } = await start(t);
  const startFrom = async (dates, options) =>
    (await rowsFrom(`Id;Company;Start;End\nnext;sa;${dates}`, options))[0].start;
  for (const dates of [
    '2028-04-01 00:00:00;2029/3/31',
    '01/04/2028;31/03/2029',
    '4/1/28;3/31/29',
    '1-Apr-28;March 31, 2029',
    '٠١.٠٤.٢٠٢٨;٣١.٠٣.٢٠٢٩',
    '1 أبريل 2028;31 مارس 2029',
  ]) {
    assert.equal(await startFrom(dates), '2028-04-01', dates);
  }
  await assert.rejects(startFrom('01/04/2028;2029-03-31'), /can be 2028-04-01 or 2028-01-04/);
  assert.equal(await startFrom('01/04/2028;2029-03-31', { dateOrder: 'mdy' }), '2028-01-04');
  await assert.rejects(
    startFrom('1449/08/03;2028-02-30'),
    /Start: .* not a Gregorian date.*End: /s,
  );
});

test('what Excel does to codes in a CSV file is undone, or refused', async (t) => {
  const { importFiles, rowsFrom } = await start(t);
  await importFiles({
    'customers.csv': 'Id,Company,Name\n007,sa,Bond',
    'companies.csv': 'Id,Account: safe\nsa,0101',
  });
  assert.deepEqual(
    (await rowsFrom('Id,Credit limit\n7,100')).map(({ id }) => id),
    ['007'],
  );
  assert.deepEqual(await rowsFrom('Id,Account: safe\nsa,101'), []);
  await assert.rejects(rowsFrom('Id,VAT number\nsa,3.10122E+14'), /may have lost digits/);
});

test('a file in another encoding is refused, not garbled', async (t) => {
  const { rowsFrom } = await start(t);
  await assert.rejects(
    rowsFrom(Buffer.from('Id,Name,Price\n91,\xC8\xE4\xD2,2', 'latin1')),
    /"CSV UTF-8"/,
  );
});
