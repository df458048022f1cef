import { createSlice } from '@reduxjs/toolkit';

// Kept outside the screen, so that a half-typed sale outlives going back and signing in again.
const saleForms = createSlice({
  name: 'saleForms',
  initialState: {},
  reducers: {
    saleFormChanged(forms, { payload: { key, form } }) {
      forms[key] = form;
    },
    saleFormCleared(forms, { payload: key }) {
      delete forms[key];
    },
  },
});

export const { saleFormChanged, saleFormCleared } = saleForms.actions;
export default saleForms.reducer;
