import range from 'lodash/range.js';
import { differenceOf } from './entries.js';

/**
 * Which of one record's entries are not in the books yet. Undefined if the books hold a state of
 * the record that this journal never had.
 *
 * References cannot tell: a restored server gets a revised record back in one step or in another
 * order, so the same total is split into other entries. Sums can.
 */
export function missingEntries(ours, posted) {
  if (posted.length === 0) return ours;
  const counts = [posted.length, ...range(ours.length, 0)];
  const covered = counts.find((count) => differenceOf(ours.slice(0, count), posted).length === 0);
  return covered && ours.slice(covered);
}

export function correctionFor(ours, posted) {
  const { source, date, description } = ours.at(-1);
  return {
    reference: `${source}/correction-${posted.length + 1}`,
    date,
    description: `Correction: ${description}`,
    lines: differenceOf(ours, posted),
  };
}
