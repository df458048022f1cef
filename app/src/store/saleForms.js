import { createSlice } from '@reduxjs/toolkit';

// Kept outside the screen, so that a half-typed sale outlives going back and signing in again.
const saleForms = createSlice({
  name: 'saleForms',
  initialState: {},
  reducers: {
    saleFormChanged(forms, { payload: { key, shiftId, form } }) {
      forms[key] = { shiftId, form };
    },
    saleFormCleared(forms, { payload: key }) {
      delete forms[key];
    },
    shiftJoined(forms, { payload: { from, to } }) {
      for (const typed of Object.values(forms)) {
        if (typed.shiftId === from) typed.shiftId = to;
      }
    },
  },
});

/** An ordinary sale goes by its point, so that it outlives a shift that is joined to another. */
export const saleFormKey = (user, pointId, { draftId, fixInvoiceId, readingId } = {}) =>
  [user.id, pointId, draftId, fixInvoiceId, readingId].join();

export const { saleFormChanged, saleFormCleared, shiftJoined } = saleForms.actions;
export default saleForms.reducer;
