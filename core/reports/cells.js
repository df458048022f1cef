import { isZero } from '../money.js';
import { verdictOf } from '../settlement/record.js';
import { placesOf } from './fields.js';

const TABLE_NAMED_BY = {
  branchId: 'branches',
  pointId: 'points',
  meterId: 'meters',
  productId: 'products',
  employeeId: 'employees',
  customerId: 'customers',
  currencyId: 'currencies',
};

const DIFFERENCES = ['netDifference', 'drawerDifference'];
const TONES = {
  surplus: 'warning',
  shortage: 'bad',
  charged: 'bad',
  writtenOff: 'bad',
  breakQty: 'warning',
};

const saleType = (kind, { t }) => t(`common.saleTypes.${kind}`);

const timeAtBranch = (field) => (row, locale, master) =>
  locale.dateTime(row[field], master.get('branches', row.branchId)?.timeZone);

// The server may know a name that this phone has yet to fetch.
const masterName = (field) => (row, locale, master) =>
  locale.name(master.get(TABLE_NAMED_BY[field], row[field])) || (row[field] ?? '');

const byField = (fields, writerOf) => Object.fromEntries(fields.map((one) => [one, writerOf(one)]));

const WORDS = {
  ...byField(Object.keys(TABLE_NAMED_BY), masterName),
  ...byField(['createdAt', 'recordedAt', 'openedAt'], timeAtBranch),
  date: ({ date }, locale) => locale.date(date),
  kind: ({ kind }, locale) => saleType(kind, locale),
  paidBy: ({ paidBy }, locale) => paidBy.map((kind) => saleType(kind, locale)).join(' + '),
  state: ({ state }, { t }) => t(`reports.states.${state}`),
  number: ({ type, number = '' }, { t, code }) =>
    t(`reports.sale.${type}`, { number: code(number) }),
  reason: ({ isReplaced, reason }, { t }) =>
    [isReplaced && t('reports.meterReplaced'), reason].filter(Boolean).join(': '),
};

export const isFigure = (field) => !WORDS[field];

/** How a report's row says one of its fields. */
export function cellText(field, row, { master, base, locale }) {
  if (WORDS[field]) return WORDS[field](row, locale, master);
  if (row[field] === undefined) return '';
  const format = DIFFERENCES.includes(field) ? locale.signedMoney : locale.money;
  return format(row[field], { decimals: placesOf(field, row, { master, base }) });
}

/** Whether a figure is `bad` or a `warning`. Most are neither. */
export function toneOf(field, row) {
  if (isZero(row[field])) return undefined;
  return TONES[DIFFERENCES.includes(field) ? verdictOf(row[field]) : field];
}

export const periodText = (from, to, { t, date }) =>
  from === to ? date(from) : t('reports.dateRange', { from: date(from), to: date(to) });
