import { TRANSLATIONS } from '.';
import { createLocale } from './createLocale';

const KWD = { code: 'KWD', decimals: 3 };
const inRiyadh = { currency: { code: 'SAR', decimals: 2 }, timeZone: 'Asia/Riyadh' };
const english = createLocale(TRANSLATIONS, { ...inRiyadh, language: 'en' });
const arabic = createLocale(TRANSLATIONS, { ...inRiyadh, language: 'ar' });
const arabicDigits = createLocale(TRANSLATIONS, { ...inRiyadh, language: 'ar', digits: 'arabic' });
const leftToRight = (text) => `\u2066${text}\u2069`;

test('figures are grouped exactly, with their currency’s decimals', () => {
  expect(english.moneyIn('999999999999.99')).toBe('999,999,999,999.99 SAR');
  expect(english.money('1234.5', KWD)).toBe('1,234.500');
  expect(english.litres('1685.620')).toBe('1,685.62 L');
  expect(['2.400', '2.335'].map((price) => english.price(price))).toEqual(['2.40', '2.335']);
  expect(english.signedMoney('7.5')).toBe('+7.50');
  expect(english.signedMoney('-0.001')).toBe('0.00');
});

test('in Arabic, signs and invoice numbers keep their order', () => {
  expect(arabic.moneyIn('-7.5')).toBe(`${leftToRight('-7.50')} ر.س`);
  expect(arabicDigits.code('D03-0142')).toBe(leftToRight('D03-0142'));
});

test('Arabic digits reach figures, dates and the numbers in a sentence', () => {
  expect(arabicDigits.money('1234.5')).toBe('١٢٣٤٫٥٠');
  expect(arabicDigits.date('2026-03-09')).toBe('٢٠٢٦/٠٣/٠٩');
  const problem = { code: 'balanceLeft', params: { balance: '3.30' } };
  expect(arabicDigits.reason(problem)).toContain('٣٫٣٠');
});

test('no dot parts an Arabic line, where it would read as a zero', () => {
  expect(english.inOneLine(['1A', undefined, 'Diesel'])).toBe('1A · Diesel');
  expect(arabicDigits.inOneLine(['١', 'ديزل'])).toBe('\u2067١\u2069، \u2067ديزل\u2069');
  expect(JSON.stringify(TRANSLATIONS.ar)).not.toContain('·');
});

test('an instant shows on the branch’s clock', () => {
  expect(english.dateTime('2025-12-31T22:30:00.000Z')).toBe('01/01/2026 01:30');
});

test('typed text stays as it was inside a sentence', () => {
  const user = '$& %{year}';
  expect(english.t('home.subtitle', { user, year: 2026 })).toBe('$& %{year} · Year 2026');
});

test('an error with no text of its own still names its cause', () => {
  expect(arabic.reason({ code: 'fromANewerServer', reason: 'Too late.' })).toContain('Too late.');
  expect(english.reason(new TypeError('no such thing'))).toContain('no such thing');
});
