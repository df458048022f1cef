import memoize from 'lodash/memoize.js';
import { decimal, litres, sum } from '../money.js';
import { invoiceNumberOf, signOffIdOf } from '../records/ids.js';
import { withoutBlanks } from '../records/index.js';
import { invoiceNames, linkPayments, reversalOf } from '../sales/invoice.js';
import { BLANK_FORM, withMeterSales } from '../settlement/count.js';
import { settlementFrom } from '../settlement/record.js';
import { statementOf } from '../settlement/statement.js';
import { hasAnythingToSettle } from '../settlement/status.js';
import { totalOf } from '../settlement/totals.js';
import { timestamp } from '../time.js';

// The records that a phone would have made of a story. The `desk` is
// `{ master, shift, dice, user, stamp, nextCounter(), lastReadings }`.

const COUNTING_MS = 10 * 60_000;

const recordOf = (fields, { stamp, dice, shift }) => ({
  ...stamp,
  id: dice.uuid(),
  shiftId: shift.id,
  ...fields,
});

export function readingsOf({ stretches, fills }, desk) {
  return stretches.map((stretch) => {
    const { meter, employeeId, startedBy, listPrice, testQty, uninvoicedQty } = stretch;
    const previous = desk.lastReadings.get(meter.id);
    const opening = previous?.closing ?? meter.lastReading;
    const pumped = fills.filter((fill) => fill.stretch === stretch && !fill.isReversed);
    const qty = sum(pumped, ({ figures }) => figures.qty)
      .plus(uninvoicedQty)
      .plus(testQty ?? 0);
    const fields = {
      meterId: meter.id,
      productId: meter.productId,
      maxReading: meter.maxReading,
      employeeId,
      ...stretch.tariff,
      listPrice,
      startedBy,
      previousId: previous?.id ?? meter.lastReadingId,
      opening,
      closing: litres(decimal(opening).plus(qty).mod(meter.maxReading)),
      testQty,
      recordedAt: timestamp(stretch.from),
      closedAt: timestamp(stretch.to),
    };
    const reading = recordOf(withoutBlanks(fields), desk);
    desk.lastReadings.set(meter.id, reading);
    return reading;
  });
}

export function invoicesOf({ fills }, desk) {
  const { master, shift, stamp } = desk;
  const namesOf = memoize(
    (sale) => invoiceNames(master, shift, sale),
    ({ meterId, employeeId, customerId }) => `${meterId}\n${employeeId}\n${customerId}`,
  );
  const issue = (content, at) => {
    const number = invoiceNumberOf(stamp.deviceCode, desk.nextCounter());
    return Object.assign(content, stamp, { number, createdAt: timestamp(at) });
  };
  return fills.flatMap(({ stretch, sellerId, customerId, figures, payments, at, isReversed }) => {
    const { id: meterId, productId } = stretch.meter;
    const id = desk.dice.uuid();
    const sale = {
      id,
      shiftId: shift.id,
      meterId,
      productId,
      employeeId: sellerId,
      state: 'saved',
    };
    if (customerId) sale.customerId = customerId;
    const paid = { payments: linkPayments(id, payments), names: namesOf(sale) };
    const invoice = issue(Object.assign(sale, stretch.tariff, figures, paid), at);
    if (!isReversed) return invoice;
    return [invoice, issue({ ...reversalOf(invoice, desk), reason: 'Keyed twice' }, at + 1)];
  });
}

export const movementsOf = ({ tills }, desk) =>
  tills.flatMap(({ employeeId, movements }) =>
    movements.map(({ at, ...movement }) => {
      const { rate } = desk.master.need('currencies', movement.currencyId);
      return recordOf(
        { employeeId, ...movement, rate, state: 'saved', createdAt: timestamp(at) },
        desk,
      );
    }),
  );

export function signOffsOf(invoices, { master, shift, stamp }) {
  if (invoices.length === 0) return [];
  const signOff = {
    ...stamp,
    id: signOffIdOf(shift.id, stamp.deviceCode),
    shiftId: shift.id,
    deviceName: stamp.deviceCode,
    state: 'signedOff',
    count: invoices.length,
    total: totalOf(invoices, 'total', master.baseCurrencyOf(shift.branchId).decimals),
    createdAt: invoices[0].createdAt,
  };
  return [signOff];
}

export function settlementsOf({ tills }, sheet, { master, shift, stamp, user }) {
  const statement = statementOf(sheet, master);
  const postedAt = timestamp(Date.parse(shift.closedAt) + COUNTING_MS);
  return statement.employees.filter(hasAnythingToSettle).map((employee) => {
    const till = tills.find(({ employeeId }) => employeeId === employee.employeeId);
    const count = { ...till, gaps: withMeterSales(BLANK_FORM, employee).gaps };
    const content = settlementFrom(employee, count, { master, shift, statement });
    return { ...stamp, ...content, postedAt, postedBy: user.username };
  });
}
