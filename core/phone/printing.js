/** Only the phone that made an invoice or a settlement can know that it was never printed. */
export function isReprint(store, entity, { id }) {
  const held = store.get(entity, id);
  return !held || held.deviceCode !== store.value('device').code || held.printedCount > 0;
}

/** The count stays on this phone, so it is no revision and nothing is queued. */
export const countPrint = (store, entity, { id, shiftId }) =>
  store.commit(async (tx) => {
    await store.loadSheet(shiftId);
    const held = store.get(entity, id);
    if (held) tx.put(entity, { ...held, printedCount: (held.printedCount ?? 0) + 1 });
  });
