/** Only the phone that made an invoice can know that it was never printed. */
export function isReprint(store, invoice) {
  const held = store.get('invoices', invoice.id);
  return !held || held.deviceCode !== store.value('device').code || held.printedCount > 0;
}

/** The count stays on this phone, so it is no revision and nothing is queued. */
export const countPrint = (store, { id, shiftId }) =>
  store.commit(async (tx) => {
    await store.loadSheet(shiftId);
    const held = store.get('invoices', id);
    if (held) tx.put('invoices', { ...held, printedCount: (held.printedCount ?? 0) + 1 });
  });
