import { decimal, isZero } from '../money.js';
import { SALE_TYPES } from '../records/fields.js';
import { readingsAsCounted, verdictOf } from '../settlement/record.js';
import { totalOf } from '../settlement/totals.js';
import { stretchesOf } from '../shifts/meters.js';
import { section, ticket } from './ticket.js';

const SLIP_KINDS = ['network', 'coupon'];

/** Lines in one unit. `plus` and `minus` are a sum's terms, and are left out where they are zero. */
function linesIn(format, t) {
  const line = (key, value) => ({ label: t(`slip.${key}`), value: format(value) });
  const plus = (key, value) => !isZero(value) && line(key, value);
  return {
    line,
    plus,
    minus: (key, value) => plus(key, decimal(value).neg()),
    total: (key, value) => ({ ...line(key, value), strong: true }),
  };
}

function identitySection({ employeeId, postedAt, postedBy }, { sheet: { shift }, master, locale }) {
  const { t, name, dateTime } = locale;
  return section([
    { label: t('common.employee'), value: name(master.get('employees', employeeId)) },
    { label: t('common.point'), value: name(master.get('points', shift.pointId)) },
    { label: t('common.shift'), value: dateTime(shift.openedAt) },
    { label: t('slip.postedAt'), value: postedAt && dateTime(postedAt) },
    { label: t('slip.by'), value: postedBy },
  ]);
}

function meterSection(meterLine, settlement, { sheet, master, locale }) {
  const { t, name, number, litres } = locale;
  const { meterId, qty, testQty, invoicedQty, gapQty, gapOutcome, gapReason } = meterLine;
  const onMeter = linesIn(number, t);
  const { line, plus, minus } = linesIn(litres, t);
  return section(
    [
      ...stretchesOf(readingsAsCounted(settlement, sheet), meterId).flatMap(
        ({ opening, closing }) => [
          onMeter.line('opening', opening),
          closing && onMeter.line('closing', closing),
        ],
      ),
      line('metered', qty),
      minus('tested', testQty),
      minus('invoiced', invoicedQty),
      plus(gapOutcome === 'meterSales' ? 'meterSales' : 'gap', gapQty),
      { label: t('common.reason'), value: gapReason },
    ],
    t('slip.meter', { meter: name(master.get('meters', meterId)) }),
  );
}

function salesSection({ types }, { base, locale: { t, money, currency: signOf }, inBase }) {
  const byType = SALE_TYPES.map((kind) => ({
    label: t(`common.saleTypes.${kind}`),
    value: money(types[kind].sales, base),
  }));
  const total = totalOf(Object.values(types), 'sales', base.decimals);
  return section(
    [...byType, inBase.total('total', total)],
    t('slip.sales', { code: signOf(base) }),
  );
}

function cashSection(cash, { master, locale: { t, money, signedMoney, currency: signOf } }) {
  const currency = master.need('currencies', cash.currencyId);
  const { line, plus, minus } = linesIn((value) => money(value, currency), t);
  return section(
    [
      line('cashTaken', cash.expected),
      plus('float', cash.float),
      minus('drops', cash.drops),
      minus('expenses', cash.expenses),
      line('due', cash.due),
      line('counted', cash.drawer),
      { label: t('slip.difference'), value: signedMoney(cash.difference, currency) },
    ],
    t('slip.cash', { code: signOf(currency) }),
  );
}

function resultSection({ types, netDifference, shortageOutcome }, { base, locale, inBase }) {
  const { t, moneyIn } = locale;
  const kinds = SLIP_KINDS.filter((kind) => !Object.values(types[kind]).every(isZero));
  const result = verdictOf(netDifference);
  return section(
    [
      ...['cash', ...kinds].flatMap((kind) => [
        inBase.line(`countedAs.${kind}`, types[kind].counted),
        inBase.minus(`expectedAs.${kind}`, types[kind].expected),
      ]),
      { label: t(`slip.${result}`), value: moneyIn(netDifference, base), strong: true },
      shortageOutcome && { label: t('slip.outcome'), value: t(`slip.${shortageOutcome}`) },
    ],
    t('slip.result'),
  );
}

const revisionSection = ({ revision, at, by, reason, was }, { locale, inBase }) =>
  section(
    [
      { label: locale.t('common.date'), value: locale.dateTime(at) },
      { label: locale.t('slip.by'), value: by },
      { label: locale.t('common.reason'), value: reason },
      was.netDifference && inBase.line('differenceBefore', was.netDifference),
    ],
    locale.t('slip.revision', { number: revision - 1 }),
  );

/** A settlement's ticket, as it was posted, for the employee and the supervisor to sign. */
export function slipOf(settlement, { sheet, master, locale, isCopy }) {
  const { t, name, money } = locale;
  const { branchId, pointId, businessDate } = sheet.shift;
  const base = master.baseCurrencyOf(branchId);
  const inBase = linesIn((value) => money(value, base), t);
  const context = { sheet, master, base, locale, inBase };
  return ticket({
    name: `settlement-${businessDate}-${pointId}-${settlement.employeeId}`,
    heading: name(master.companyOf(branchId)),
    letterhead: [name(master.get('branches', branchId))],
    title: t('slip.title'),
    stamps: [settlement.revision > 1 && t('slip.revised'), isCopy && t('print.copy')],
    sections: [
      identitySection(settlement, context),
      ...settlement.lines.map((line) => meterSection(line, settlement, context)),
      salesSection(settlement, context),
      ...settlement.currencies.map((cash) => cashSection(cash, context)),
      resultSection(settlement, context),
      ...(settlement.edits ?? []).map((edit) => revisionSection(edit, context)),
    ],
    signatures: [t('slip.employeeSignature'), t('slip.supervisorSignature')],
  });
}
