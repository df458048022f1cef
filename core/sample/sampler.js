import times from 'lodash/times.js';
import { withoutBlanks } from '../records/index.js';
import { bySaleType } from '../settlement/totals.js';
import { periodOf } from '../shifts/calendar.js';
import { timestamp } from '../time.js';
import { createDice } from './dice.js';
import { invoicesOf, movementsOf, readingsOf, settlementsOf, signOffsOf } from './records.js';
import { tellShift, USUAL_ODDS } from './story.js';

const HOUR_MS = 3_600_000;
const LARGEST_TEAM = 3;
const SUPERVISOR = { id: 'supervisor', username: 'supervisor' };

function stationAt(master, pointId) {
  const branch = master.need('branches', master.need('points', pointId).branchId);
  const { id: companyId, priceInclTax } = master.companyOf(branch.id);
  const base = master.baseCurrencyOf(branch.id);
  return {
    master,
    branch,
    base,
    priceInclTax,
    meters: master.list('meters', { pointId }),
    customers: master.list('customers', { companyId }),
    foreignCurrencies: master.list('currencies', { companyId }).filter(({ id }) => id !== base.id),
    methodIds: bySaleType((kind) => master.list('paymentMethods', { kind })[0]?.id),
  };
}

function teamFor({ master, branch, meters }, dice) {
  const staff = master.list('employees', { branchId: branch.id });
  const first = dice.between(0, staff.length - 1);
  const size = Math.min(staff.length, meters.length + 1, dice.between(2, LARGEST_TEAM));
  return times(size, (i) => staff[(first + i) % staff.length].id);
}

function sheetOf(story, desk) {
  const readings = readingsOf(story, desk);
  const invoices = invoicesOf(story, desk);
  const firsts = readings.filter(({ startedBy }) => startedBy === 'shift');
  const openings = Object.fromEntries(firsts.map(({ meterId, opening }) => [meterId, opening]));
  const sheet = {
    shift: { ...desk.shift, openings },
    readings,
    invoices,
    movements: movementsOf(story, desk),
    signOffs: signOffsOf(invoices, desk),
    settlements: [],
  };
  return { ...sheet, settlements: settlementsOf(story, sheet, desk) };
}

/**
 * Makes settled shifts as one supervisor's phone would, the same ones for the same seed.
 * Each opens where the last one at its point closed, and invoice numbers run on.
 */
export function createSampler({ master, seed, user = SUPERVISOR, deviceCode = 'D00', odds }) {
  const dice = createDice(seed);
  const stamp = { revision: 1, authorId: user.id, deviceCode };
  const lastShiftIds = new Map();
  let counter = 0;
  const desk = { master, dice, user, stamp, lastReadings: new Map(), nextCounter: () => ++counter };

  /** Gives `{ sheet, story }`. The sheet has `invoiceCount` invoices, a rare reversal among them. */
  function nextShift({ pointId, openedAt, invoiceCount, hours = 8, employeeIds }) {
    const station = stationAt(master, pointId);
    const team = employeeIds ?? teamFor(station, dice);
    const start = new Date(openedAt).getTime();
    const end = start + Math.round(hours * HOUR_MS);
    const shift = withoutBlanks({
      ...stamp,
      id: dice.uuid(),
      branchId: station.branch.id,
      pointId,
      ...periodOf(master, station.branch.id, start),
      openedAt: timestamp(start),
      closedAt: timestamp(end),
      state: 'closed',
      employeeIds: team,
      previousShiftId: lastShiftIds.get(pointId),
    });
    lastShiftIds.set(pointId, shift.id);
    const setting = { ...station, dice, odds: { ...USUAL_ODDS, ...odds }, team, start, end };
    const story = tellShift(invoiceCount, setting);
    return { sheet: sheetOf(story, { ...desk, shift }), story };
  }

  return { nextShift };
}
