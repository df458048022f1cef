import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session';

/** The `companyId`, `branchId` and `fiscalYearId` that the signed-in user works in. */
export const contextSlice = createSlice({
  name: 'context',
  initialState: {},
  reducers: { contextChosen: (_context, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({})),
});

export const { contextChosen } = contextSlice.actions;
