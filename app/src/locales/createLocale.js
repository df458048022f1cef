import { nameOf } from '@fuel-station/core/master.js';
import { decimal, fixed, plain } from '@fuel-station/core/money.js';
import { wallClock } from '@fuel-station/core/time.js';
import { I18n } from 'i18n-js';
import moment from 'moment';
import { FALLBACK_LANGUAGE } from './translations.js';

const NUMBER = /^[-+]?\d+(\.\d+)?$/;
const DAY = /^\d{4}-\d\d-\d\d$/;
const RIGHT_TO_LEFT = /[\u0590-\u08FF]/;
// Thousands go unmarked, since their sign can hardly be told from the decimal one.
const ARABIC_SIGNS = { ...[...'٠١٢٣٤٥٦٧٨٩'], '.': '٫', ',': '' };

const grouped = (text) => text.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/**
 * The words and formats of one language. `currency` is the base currency's master row,
 * and `timeZone` the branch's.
 */
export function createLocale(translations, { language, digits, currency: base, timeZone }) {
  const { direction, dateFormat, timeFormat, separator, currencySigns } =
    translations[language].language;
  const i18n = new I18n(translations, {
    locale: language,
    defaultLocale: FALLBACK_LANGUAGE,
    enableFallback: true,
  });
  const t = (key, params) => i18n.t(key, params);

  const inDigits = (text, signs) =>
    digits === 'arabic' ? text.replace(signs, (sign) => ARABIC_SIGNS[sign]) : text;
  const code = (text) => (direction === 'rtl' && text ? `\u2066${text}\u2069` : text);

  const typed = (text) => inDigits(text, /[\d.,]/g);
  const figure = (text) => (/^[-+]/.test(text) ? code(typed(text)) : typed(text));

  const number = (value) => figure(grouped(plain(value)));
  const amount = (value, currency) => grouped(fixed(value, currency.decimals));
  const money = (value, currency = base) => figure(amount(value, currency));

  function price(value, currency = base) {
    const hasMorePlaces = !decimal(value).eq(fixed(value, currency.decimals));
    return hasMorePlaces ? number(value) : money(value, currency);
  }

  function formatted(when, format, zone = timeZone) {
    const clock = DAY.test(when) ? when : wallClock(when, zone);
    return inDigits(moment.utc(clock).format(format), /\d/g);
  }

  const date = (when, zone) => formatted(when, dateFormat, zone);
  const time = (instant, zone) => formatted(instant, timeFormat, zone);

  function param(value) {
    const text = String(value ?? '');
    if (NUMBER.test(text)) return figure(text);
    return DAY.test(text) ? date(text) : text;
  }

  // In one pass, so that a name which holds `%{…}` or `$&` stays as it was typed.
  i18n.interpolate = (_i18n, text, params) =>
    text.replace(/%\{(\w+)\}/g, (_placeholder, name) => param(params[name]));

  const signOf = (currency) => currencySigns[currency.code] ?? currency.code;
  const name = (row) => nameOf(row, language);

  /** Where scripts may mix, each part is isolated, so that no name reorders its neighbours. */
  function inOneLine(texts) {
    const parts = texts.filter(Boolean);
    const line = parts.join(separator);
    if (parts.length < 2 || !RIGHT_TO_LEFT.test(line)) return line;
    const opening = direction === 'rtl' ? '\u2067' : '\u2068';
    return parts.map((part) => `${opening}${part}\u2069`).join(separator);
  }

  function reason(error) {
    if (translations[FALLBACK_LANGUAGE].errors[error.code]) {
      return t(`errors.${error.code}`, error.params);
    }
    return t('errors.unexpected', { detail: error.reason ?? error.message ?? error.code });
  }

  return {
    language,
    direction,
    digits,
    t,
    code,
    number,
    money,
    price,
    typed,
    currency: signOf,
    moneyIn: (value, currency = base) =>
      t('common.moneyIn', { amount: money(value, currency), currency: signOf(currency) }),
    signedMoney: (value, currency = base) =>
      figure(`${decimal(value).gt(0) ? '+' : ''}${amount(value, currency)}`),
    litres: (value) => t('common.litres', { qty: number(value) }),
    date,
    time,
    dateTime: (instant, zone) => `${date(instant, zone)} ${time(instant, zone)}`,
    years: ({ start, end }) =>
      [...new Set([start, end].map((day) => formatted(day, 'YYYY')))].join('/'),
    name,
    options: (rows, labelOf = name) => rows.map((row) => ({ value: row.id, label: labelOf(row) })),
    inOneLine,
    reason,
  };
}
