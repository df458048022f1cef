import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mergeLines } from '../journal/lines.js';
import { salesOf } from '../journal/sales.js';
import { dueEntries, dueLines } from '../journal/testing/books.js';
import { decimal, fixed, isZero, litres, sum } from '../money.js';
import { parseRecord } from '../records/index.js';
import { sampleShift, shiftPlans } from '../sample/testing/shifts.js';
import { truthOf } from '../sample/testing/truth.js';
import { meteredQty } from '../shifts/meters.js';
import { checkSettlement } from './checks.js';
import { totalOf } from './totals.js';

const forAnyShift = (holds) =>
  fc.assert(
    fc.property(shiftPlans, (plan) => void holds(sampleShift(plan))),
    { seed: 2027, numRuns: 150 },
  );

test('litres, sale types and shortages are what was really pumped, taken and pocketed', () =>
  forAnyShift(({ master, sheet, story }) => {
    const { decimals } = master.baseCurrencyOf(sheet.shift.branchId);
    for (const { employeeId, lines, types, netDifference } of sheet.settlements) {
      // A card sale keyed as cash shows as a surplus of slips, where no meter sales absorb it.
      const { cash, credit, coupon, network } = types;
      const miskeyed = sum([network.difference, coupon.difference]);
      const took = {
        cash: fixed(decimal(cash.sales).minus(miskeyed), decimals),
        credit: credit.sales,
        coupon: fixed(sum([coupon.sales, coupon.difference]), decimals),
        network: fixed(sum([network.sales, network.difference]), decimals),
      };
      const truth = truthOf(story, employeeId, decimals);
      assert.equal(totalOf(lines, 'qty', 3), truth.pumped);
      assert.equal(netDifference, truth.netDifference);
      assert.deepEqual(took, truth.took);
      assert.ok(isZero(miskeyed) || story.fills.some((fill) => fill.wasReallyCard));
    }
  }));

test('the order of a sheet’s records changes no figure', () =>
  forAnyShift(({ master, sheet }) => {
    const backwards = { ...sheet };
    for (const table of ['readings', 'invoices', 'movements'])
      backwards[table] = sheet[table].toReversed();
    for (const settlement of sheet.settlements) {
      const body = parseRecord('settlements', JSON.parse(JSON.stringify(settlement)));
      assert.deepEqual(checkSettlement(body, { master, sheet: backwards }), settlement);
    }
  }));

test('every entry balances, with no more than rounding left over', () =>
  forAnyShift(({ master, sheet }) => {
    for (const lines of dueEntries(sheet, master)) {
      assert.ok(isZero(sum(lines, ({ amount }) => amount)));
      const leftOver = lines.filter(({ job }) => job === 'rounding' || job === 'exchange');
      assert.ok(leftOver.every(({ amount }) => decimal(amount).abs().lte('0.03')));
    }
  }));

test('a settled employee’s cash account is zero in every currency', () =>
  forAnyShift(({ master, sheet }) => {
    const balances = mergeLines(dueLines(sheet, master));
    assert.deepEqual(
      balances.filter(({ job }) => job === 'employeeCash'),
      [],
    );
  }));

test('every metered litre that was not a test is sold once', () =>
  forAnyShift(({ master, sheet }) => {
    const metered = sum(sheet.readings, (one) => decimal(meteredQty(one)).minus(one.testQty ?? 0));
    const booked = sum(dueLines(sheet, master), ({ qty = 0 }) => qty);
    assert.equal(totalOf(salesOf(sheet, master), 'qty', 3), litres(metered));
    assert.equal(litres(booked.neg()), litres(metered));
  }));
