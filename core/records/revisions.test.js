import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asOfRevision, reconcile, revise } from './revisions.js';

const stamp = { by: 'supervisor', at: '2027-01-05T03:00:00.000Z' };
const edited = (record, ...changes) => changes.reduce((r, one) => revise(r, one, stamp), record);

const opened = { id: 'r', revision: 1, opening: '1000.000' };
const closed = { ...opened, closing: '1120.000' };
const closedOtherwise = { ...opened, closing: '1130.000' };
const corrected = edited(closed, { closing: '1110.000' });
const tested = edited(opened, { testQty: '20.000' });

const MEETINGS = [
  ['a repeat', closed, { ...closed, printedCount: 2 }, 'same'],
  ['a closing added', opened, closed, 'stored'],
  ['the opening again, late', closed, opened, 'stale'],
  ['another closing', closed, closedOtherwise, 'conflict'],
  ['a correction', closed, corrected, 'stored'],
  ['a correction whose closing never arrived', opened, corrected, 'stored'],
  ['the old closing again, late', corrected, closed, 'stale'],
  ['a correction of another closing', closedOtherwise, corrected, 'conflict'],
  ['another closing after a correction', corrected, closedOtherwise, 'conflict'],
  [
    'two corrections of one closing',
    corrected,
    edited(closed, { closing: '1100.000' }),
    'conflict',
  ],
  [
    'a longer run of other edits',
    tested,
    edited(opened, { testQty: '5.000' }, { testQty: '6.000' }),
    'conflict',
  ],
  ['a revision with no history', closed, { ...closedOtherwise, revision: 2 }, 'stored'],
  [
    'a revision with no history, begun too early',
    corrected,
    { ...closedOtherwise, revision: 3, baseRevision: 1 },
    'conflict',
  ],
];

for (const [name, stored, incoming, outcome] of MEETINGS) {
  test(`${name} is ${outcome}`, () => {
    const record = outcome === 'stored' ? incoming : stored;
    assert.deepEqual(reconcile('readings', stored, incoming), { outcome, record });
  });
}

test('test litres from one phone and a closing from another are both kept, in either order', () => {
  const both = { outcome: 'stored', record: { ...tested, closing: '1120.000' } };
  assert.deepEqual(reconcile('readings', tested, closed), both);
  assert.deepEqual(reconcile('readings', closed, tested), both);
});

test('a closed shift does not open again', () => {
  const shift = { id: 's', revision: 1, state: 'open' };
  const ended = { ...shift, state: 'closed', closedAt: stamp.at };
  assert.deepEqual(reconcile('shifts', ended, shift), { outcome: 'stale', record: ended });
});

test('a record gives back what it was', () => {
  const latest = edited(tested, { testQty: undefined }, { opening: '1001.000' });
  assert.deepEqual(asOfRevision(latest, 2), tested);
});
