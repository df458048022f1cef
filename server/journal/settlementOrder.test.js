import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import { linesToPost } from '#core/journal/lines.js';
import { dueLines } from '#core/journal/testing/books.js';
import { isZero, sum } from '#core/money.js';
import { revise } from '#core/records/revisions.js';
import { createDice } from '#core/sample/dice.js';
import { settlementsOf } from '#core/sample/records.js';
import { sampleShift, shiftPlans } from '#core/sample/testing/shifts.js';
import { statementFigures, statementOf } from '#core/settlement/statement.js';
import { entriesOf } from '#core/sync/entries.js';
import { users } from '#core/testing/station.js';
import { startStation } from '../records/testing/station.js';

const litresIn = (lines) => sum(lines, ({ qty = 0 }) => qty).toFixed();
const asJson = (value) => JSON.parse(JSON.stringify(value));

/** Sends records in a random order, those that must wait again, and gives all lines posted. */
async function deliver(station, entries, dice) {
  const queue = sortBy(entries, () => dice.between(0, 1e9));
  for (let tries = 0; queue.length > 0; tries += 1) {
    const entry = queue.shift();
    const { status, body } = await station.put(entry.entity, entry.record);
    if (body.outcome === 'wait' && tries < entries.length * 10) queue.push(entry);
    else assert.equal(status, 200, body.reason);
  }
  const journal = await station.entries();
  for (const { lines } of journal) assert.ok(isZero(sum(lines, ({ amount }) => amount)));
  return journal.flatMap(({ lines }) => lines);
}

/** The same counts, posted by a supervisor whom a third of the invoices had not reached. */
function settledEarly({ master, sheet, story }, dice) {
  const lateIds = sheet.invoices.filter(() => dice.chance(1 / 3)).map(({ id }) => id);
  const invoices = sheet.invoices.filter(
    ({ id, reversesId = id }) => !lateIds.includes(reversesId),
  );
  const desk = { master, shift: sheet.shift, stamp: { revision: 1 }, user: users.supervisor };
  return { ...sheet, settlements: settlementsOf(story, { ...sheet, invoices }, desk) };
}

function revisedTo(settlement, early) {
  const first = early.settlements.find(({ id }) => id === settlement.id);
  const stamp = { by: 'supervisor', at: settlement.postedAt, reason: 'Late invoices' };
  const record = first
    ? revise(first, { shortageOutcome: undefined, ...settlement }, stamp)
    : settlement;
  return { entity: 'settlements', record };
}

test('phone and server agree on every figure, in whatever order records arrive', async (t) => {
  async function agree(plan) {
    const sample = sampleShift(plan);
    const { master, sheet } = sample;
    const dice = createDice(plan.seed);
    const station = await startStation(t, { tables: master.tables });
    const due = dueLines(sheet, master);

    const early = settledEarly(sample, dice);
    const posted = await deliver(station, entriesOf(early), dice);
    assert.deepEqual(linesToPost(dueLines(early, master), posted), []);
    assert.equal(litresIn(posted), litresIn(due));
    assert.deepEqual(
      await station.read(`/shifts/${sheet.shift.id}/statement`),
      asJson(statementFigures(statementOf(sheet, master))),
    );

    const revisions = sheet.settlements.map((settlement) => revisedTo(settlement, early));
    assert.deepEqual(linesToPost(due, await deliver(station, revisions, dice)), []);
  }
  await fc.assert(fc.asyncProperty(shiftPlans, agree), {
    seed: 2027,
    numRuns: 12,
    endOnFailure: true,
  });
});
