import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import { withoutBlanks } from './index.js';

const NOT_CONTENT = [
  'revision',
  'baseRevision',
  'edits',
  'authorId',
  'deviceCode',
  'postOn',
  'postedAt',
  'postedBy',
  'flags',
  'printedCount',
];

export const CLOSING_FIELDS = ['closing', 'closedAt', 'closingReason'];

// A step forward needs no revision: a closing added to a reading, a shift closed.
const STEPS = {
  readings: {
    fields: CLOSING_FIELDS,
    // Some clients stamp a reading anew when they add its closing. The first stamp stands.
    restamped: ['recordedAt'],
    progress: (reading) => (reading.closing === undefined ? 0 : 1),
    figure: (reading) => reading.closing,
  },
  shifts: {
    fields: ['state', 'closedAt'],
    // The server closes a settled shift itself, perhaps before its client has given the time.
    progress: ({ state, closedAt }) =>
      ['open', 'closing', 'closed'].indexOf(state) * 2 + (closedAt ? 1 : 0),
  },
};
const NO_STEP = { fields: [], progress: () => 0 };

const without = (record, fields) =>
  Object.fromEntries(Object.entries(record).filter(([field]) => !fields.includes(field)));

export function sameContent(a, b, ignored = []) {
  const skipped = [...NOT_CONTENT, ...ignored];
  return isEqual(without(a, skipped), without(b, skipped));
}

export const differingFields = (a, b) =>
  union(Object.keys(a), Object.keys(b)).filter(
    (field) => !sameContent(pick(a, field), pick(b, field)),
  );

/** The next revision of a record. It keeps what it replaces, with who, when and why. */
export function revise(record, changes, { by, at, reason }) {
  const revision = record.revision + 1;
  const changed = Object.keys(changes).filter((field) => !isEqual(changes[field], record[field]));
  const edit = { revision, by, at, reason, changed, was: pick(record, changed) };
  return withoutBlanks({
    ...without(record, ['baseRevision', 'postOn']),
    ...changes,
    revision,
    edits: [...(record.edits ?? []), edit],
  });
}

/** The record as it stood at an earlier revision, or undefined if its edits do not reach there. */
export function asOfRevision(record, revision) {
  let earlier = record;
  while (earlier.revision > revision) {
    const edit = earlier.edits?.at(-1);
    if (edit?.revision !== earlier.revision) return undefined;
    earlier = {
      ...without(earlier, edit.changed),
      ...edit.was,
      revision: edit.revision - 1,
      edits: earlier.edits.slice(0, -1),
    };
  }
  return earlier;
}

function agree(step, a, b) {
  const [figureA, figureB] = [step.figure?.(a), step.figure?.(b)];
  const figuresClash = figureA !== undefined && figureB !== undefined && figureA !== figureB;
  return !figuresClash && sameContent(a, b, [...step.fields, ...(step.restamped ?? [])]);
}

function descendsFrom(step, newer, older) {
  if (newer.revision === older.revision) return false;
  const ancestor = asOfRevision(newer, older.revision);
  if (ancestor) return agree(step, ancestor, older);
  return (newer.baseRevision ?? newer.revision - 1) >= older.revision;
}

/**
 * Decides what becomes of a record that meets a stored copy of itself, on the server or a phone.
 * The outcome is `stored` (keep `record`), `same`, `stale` or `conflict`.
 */
export function reconcile(entity, stored, incoming) {
  if (!stored) return { outcome: 'stored', record: incoming };
  const step = STEPS[entity] ?? NO_STEP;
  const [older, newer] =
    incoming.revision > stored.revision ? [stored, incoming] : [incoming, stored];
  if (!agree(step, newer, older) && !descendsFrom(step, newer, older)) {
    return { outcome: 'conflict', record: stored };
  }

  const record =
    step.progress(older) > step.progress(newer) ? { ...newer, ...pick(older, step.fields) } : newer;
  if (record !== stored) return { outcome: 'stored', record };
  return { outcome: sameContent(stored, incoming) ? 'same' : 'stale', record };
}
