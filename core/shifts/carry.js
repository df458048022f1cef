const followsClosing = (reading, previous) =>
  reading.meterId === previous.meterId &&
  reading.startedBy !== 'replacement' &&
  reading.opening === previous.closing &&
  (reading.previousId
    ? reading.previousId === previous.id
    : reading.recordedAt > previous.recordedAt);

/**
 * What a corrected closing changes among `readings`, as `[{ reading, changes }]`.
 * The next opening moves with it, and so on through any readings that pumped nothing.
 */
export function carryClosing(previous, closing, readings) {
  const others = readings.filter(({ id }) => id !== previous.id);
  const reading = others.find((other) => followsClosing(other, previous));
  if (!reading || closing === previous.closing) return [];
  if (reading.closing !== reading.opening) return [{ reading, changes: { opening: closing } }];
  return [
    { reading, changes: { opening: closing, closing } },
    ...carryClosing(reading, closing, others),
  ];
}
