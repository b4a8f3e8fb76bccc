import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type SessionState = {
  isRestored: boolean;
  /** A copy of the keychain's token. This slice is never persisted. */
  token: string | null;
  signOutReason: string | null;
};

const initialState: SessionState = {
  isRestored: false,
  token: null,
  signOutReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, {payload: token}: PayloadAction<string>) => ({
      isRestored: true,
      token,
      signOutReason: null,
    }),
    endSession: (
      _state,
      {payload: signOutReason}: PayloadAction<string | null>,
    ) => ({isRestored: true, token: null, signOutReason}),
  },
});

export const {startSession, endSession} = sessionSlice.actions;
