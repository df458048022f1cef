import { needsFix } from '@fuel-station/core/sync/queue.js';
import { createSlice } from '@reduxjs/toolkit';

/** What the screens say about sync. The queue's items themselves stay in the table store. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: {},
  reducers: {
    queueChanged(queue, { payload }) {
      Object.assign(queue, payload);
    },
  },
});

export const { queueChanged } = queueSlice.actions;

export function summariseQueue({ store, engine }) {
  const items = store.queue();
  return {
    ...engine.status(),
    waiting: items.length,
    invoicesWaiting: items.filter(({ entity }) => entity === 'invoices').length,
    refused: items.filter(needsFix).length,
    lastSyncAt: store.value('lastSyncAt'),
  };
}
