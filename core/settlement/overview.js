import { fixed, LITRE_PLACES, sum } from '../money.js';
import { hasUninvoicedLitres, standingMeterSales } from './meterSales.js';
import { statementOf } from './statement.js';
import { standingOf } from './status.js';
import { totalOf } from './totals.js';

// Until an employee is settled, their uninvoiced litres are taken to be sales.
const meterSaleValues = (employee, settlement, statement) =>
  settlement
    ? standingMeterSales(settlement, statement).map(({ total }) => total)
    : employee.lines.filter(hasUninvoicedLitres).map(({ gapValue }) => gapValue);

/**
 * A shift at a glance: its `qty`, its sales' `total` and the `netDifference` posted so far.
 * Each of its `team` is an `employee`'s statement with their standing and `total`.
 */
export function overviewOf(sheet, master) {
  const statement = statementOf(sheet, master);
  const { base, readings } = statement;
  const team = statement.employees.map((employee) => {
    const standing = standingOf(employee, { sheet, statement });
    const meterSales = meterSaleValues(employee, standing.settlement, statement);
    const total = fixed(sum([...Object.values(employee.invoiced), ...meterSales]), base.decimals);
    return { employeeId: employee.employeeId, employee, ...standing, total };
  });
  const settlements = team.flatMap(({ settlement }) => settlement ?? []);
  return {
    base,
    team,
    qty: totalOf(readings, 'qty', LITRE_PLACES),
    total: totalOf(team, 'total', base.decimals),
    netDifference: totalOf(settlements, 'netDifference', base.decimals),
  };
}
