import { createSlice } from '@reduxjs/toolkit';

/** An `expired` session keeps its user, so that their screens wait beneath Sign-in. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { expired: false },
  reducers: {
    signedIn: (_session, { payload: user }) => ({ user, expired: false }),
    sessionExpired: (session) => ({ ...session, expired: true }),
    signedOut: () => ({ expired: false }),
  },
});

export const { signedIn, sessionExpired, signedOut } = sessionSlice.actions;
