import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { fail } from '#core/errors.js';
import { isOpen } from '#core/records/sheet.js';
import { COUNTED_ENTITIES } from '#core/settlement/counted.js';
import { isReadyToClose } from '#core/settlement/status.js';
import { directionOf, isRunning, stretchesOf } from '#core/shifts/meters.js';
import { closingsOf, holds } from './stretches.js';

const openingsOf = ({ shift, readings }) =>
  shift.openings ??
  Object.fromEntries(
    sortBy(readings, 'recordedAt')
      .reverse()
      .map(({ meterId, opening }) => [meterId, opening]),
  );

/** Whether `later` names `earlier` as the shift before it, directly or through others. */
function follows(later, earlier, desk) {
  const ancestors = new Set([later.previousShiftId]);
  for (const id of ancestors) ancestors.add(desk.sheet(id)?.shift.previousShiftId);
  return ancestors.has(earlier.id);
}

/** Above zero where most meters had run on from a sheet's openings when `shift` opened. */
function leadOver(sheet, shift, master) {
  const theirs = openingsOf(sheet);
  return sumBy(master.list('meters', { pointId: shift.pointId }), ({ id, maxReading }) =>
    theirs[id] && shift.openings[id] ? directionOf(theirs[id], shift.openings[id], maxReading) : 0,
  );
}

const opensWithin = ({ readings }, shift, master) =>
  Object.entries(shift.openings).some(([meterId, opening]) => {
    const stretches = stretchesOf(readings, meterId);
    // A meter that was replaced shows old values again.
    const isLatest = opening === master.get('meters', meterId)?.lastReading;
    const claims = (one) => holds(one, opening) && (!isLatest || one.opening === opening);
    return stretches.some(claims) && !closingsOf(stretches.at(-1)).includes(opening);
  });

/** The sheet that has metered the litres which `shift` starts on. */
function twinOf(shift, sheets, { desk, master }) {
  const distance = (sheet) => Math.abs(leadOver(sheet, shift, master));
  const awaitsClosings = (sheet) => !isOpen(sheet.shift) && sheet.readings.some(isRunning);
  const twins = sheets
    .filter((sheet) => !follows(shift, sheet.shift, desk) && !follows(sheet.shift, shift, desk))
    .filter(
      (sheet) =>
        opensWithin(sheet, shift, master) || (awaitsClosings(sheet) && distance(sheet) === 0),
    );
  return minBy(twins, distance);
}

/** Where `shift` stands to one that is open: `before` it, `after` it or `beside` it. */
function placeBy(open, shift, sheets, { desk, master }) {
  if (follows(open.shift, shift, desk)) return 'before';
  if (follows(shift, open.shift, desk)) return 'after';
  const { previousShiftId } = shift;
  const isSibling = (sheet) => sheet.shift.previousShiftId === previousShiftId;
  const lead = leadOver(open, shift, master);
  if (lead < 0) return sheets.some(isSibling) ? 'beside' : 'before';
  const followsUnknown = previousShiftId && !desk.sheet(previousShiftId) && !isSibling(open);
  return lead > 0 || followsUnknown ? 'after' : 'beside';
}

/** One shift at a time for a point. Links and meters give their order, since clocks can be wrong. */
export function admitShift(shift, context) {
  if (context.stored) return [shift];
  const sheets = context.desk.sheetsAt(shift.pointId);
  const open = sheets.filter((sheet) => isOpen(sheet.shift));
  if (!shift.openings) {
    if (isOpen(shift) && open.length > 0) fail('pointAlreadyOpen', { shiftId: open[0].shift.id });
    return [shift];
  }

  const standing = (place) => open.find((one) => placeBy(one, shift, sheets, context) === place);
  const twin = twinOf(shift, sheets, context) ?? standing('beside');
  if (twin) fail('pointOpenedTwice', { shiftId: twin.shift.id });
  const earlier = standing('after');
  if (earlier) fail('earlierShiftOpen', { shiftId: earlier.shift.id });
  return [shift];
}

/** Whether a record can leave a shift with nobody to settle, as a void or a correction can too. */
export const mayFinishShift = (entity, { state, revision }) =>
  entity === 'settlements' ||
  state === 'closing' ||
  (revision > 1 && COUNTED_ENTITIES.includes(entity));

/** Where two phones each settled a part of a shift, only the server sees that it is done. */
export function closeIfSettled(shiftId, desk) {
  const sheet = desk.sheet(shiftId);
  if (sheet.settlements.length > 0 && isReadyToClose(sheet)) {
    desk.put('shifts', { ...sheet.shift, state: 'closed' });
  }
}
