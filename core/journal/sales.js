import { fixed, isZero } from '../money.js';
import { SALE_TYPES } from '../records/fields.js';
import { isSold } from '../records/sheet.js';
import { splitMeterSales, spreadSplit, standingMeterSales } from '../settlement/meterSales.js';
import { settlementOf } from '../settlement/record.js';
import { employeeIn, statementOf } from '../settlement/statement.js';

const paymentsOf = (part, base) =>
  SALE_TYPES.filter((kind) => !isZero(part[kind])).map((kind) => {
    const amount = fixed(part[kind], base.decimals);
    return { kind, currencyId: base.id, amount, rate: base.rate, baseAmount: amount };
  });

/** A settlement's meter sales net of late invoices, shaped like invoices with a `settlementId`. */
export function bookedMeterSales(settlement, statement) {
  const { id: settlementId, shiftId, employeeId, slips, postedAt } = settlement;
  const sales = standingMeterSales(settlement, statement).filter(
    ({ qty, net, total }) => ![qty, net, total].every(isZero),
  );
  const split = splitMeterSales(sales, employeeIn(statement, employeeId), slips);
  const parts = spreadSplit(
    split,
    sales.map(({ total }) => total),
  );
  return sales.map(({ invoiced, ...sale }, i) => ({
    ...sale,
    settlementId,
    shiftId,
    employeeId,
    createdAt: postedAt,
    payments: paymentsOf(parts[i], statement.base),
  }));
}

/** Every sale of a shift that is in the books: its invoices and reversals, then its meter sales. */
export function salesOf(sheet, master) {
  const invoices = sheet.invoices.filter(isSold);
  if (sheet.settlements.every(({ meterSales }) => meterSales.length === 0)) return invoices;
  const statement = statementOf(sheet, master);
  const { closedAt, openedAt } = sheet.shift;
  const meterSales = statement.employees
    .flatMap(({ employeeId }) => settlementOf(sheet, employeeId) ?? [])
    .flatMap((settlement) =>
      bookedMeterSales({ postedAt: closedAt ?? openedAt, ...settlement }, statement),
    );
  return [...invoices, ...meterSales];
}
