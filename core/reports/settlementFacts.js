import pick from 'lodash/pick.js';
import { decimal, greatest, LITRE_PLACES, litres, sum } from '../money.js';
import { SALE_TYPES } from '../records/fields.js';
import { settlementOf } from '../settlement/record.js';
import { employeeIn, statementOf } from '../settlement/statement.js';
import { standingOf } from '../settlement/status.js';
import { bySaleType, totalOf, totalsOf } from '../settlement/totals.js';

// These give settlements as they were posted and signed, whatever has been invoiced since.

const settlementsIn = (sheet) =>
  sheet.settlements.filter((one) => one === settlementOf(sheet, one.employeeId));

function litresOf({ invoicedQty, gapQty, gapOutcome }) {
  const meterSalesQty = gapOutcome === 'meterSales' ? gapQty : 0;
  return { invoicedQty, meterSalesQty, qty: litres(sum([invoicedQty, meterSalesQty])) };
}

export const differences = (sheet) =>
  settlementsIn(sheet).map(({ employeeId, netDifference, shortageOutcome }) => {
    const shortage = greatest(decimal(netDifference).neg(), 0);
    return {
      employeeId,
      netDifference,
      surplus: greatest(netDifference, 0),
      shortage,
      charged: shortageOutcome === 'charged' && shortage,
      writtenOff: shortageOutcome === 'writtenOff' && shortage,
    };
  });

export const settled = (sheet, { base: { decimals } }) =>
  settlementsIn(sheet).map(({ types, lines, ...settlement }) => ({
    ...pick(settlement, ['id', 'employeeId', 'expectedCash', 'countedCash', 'difference']),
    settlements: 1,
    qty: totalOf(lines.map(litresOf), 'qty', LITRE_PLACES),
    ...bySaleType((kind) => types[kind].sales),
    total: totalOf(Object.values(types), 'sales', decimals),
    ...totalsOf(Object.values(types), ['expected', 'counted'], decimals),
  }));

export function eachSettlement(sheet, context) {
  const statement = statementOf(sheet, context.master);
  const figures = settled(sheet, context);
  const stateOf = (settlement) => {
    const employee = employeeIn(statement, settlement.employeeId);
    const { state } = standingOf(employee, { sheet, statement });
    return state === 'posted' && settlement.revision > 1 ? 'revised' : state;
  };
  return settlementsIn(sheet).map((settlement, index) => ({
    ...figures[index],
    ...pick(settlement, ['netDifference', 'shortageOutcome']),
    state: stateOf(settlement),
  }));
}

export const settledSaleTypes = (sheet) =>
  settlementsIn(sheet).flatMap(({ employeeId, types }) =>
    SALE_TYPES.map((kind) => {
      const { sales: total, difference: netDifference, ...figures } = types[kind];
      return { ...figures, employeeId, kind, total, netDifference };
    }),
  );

export const settledCash = (sheet) =>
  settlementsIn(sheet).flatMap(({ employeeId, currencies }) =>
    currencies.map((cash) => ({ ...cash, employeeId, drawerDifference: cash.difference })),
  );

/** The litres that each settlement sold from each meter, by invoice and as meter sales. */
export function settledLitres(sheet, { master }) {
  const productAt = (meterId) =>
    sheet.readings.find((reading) => reading.meterId === meterId)?.productId ??
    master.productOf(meterId).id;
  return settlementsIn(sheet).flatMap(({ employeeId, lines }) =>
    lines.map((line) => ({
      employeeId,
      meterId: line.meterId,
      productId: productAt(line.meterId),
      meteredQty: line.qty,
      testQty: line.testQty,
      gapQty: line.gapOutcome !== 'meterSales' && line.gapQty,
      ...litresOf(line),
    })),
  );
}
