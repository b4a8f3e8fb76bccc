import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type DeviceState = {
  isOffline: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
  canNotify: boolean;
};

// Smaller differences are network noise, and would reschedule every notification.
const CLOCK_TOLERANCE_MS = 5000;

const initialState: DeviceState = {
  isOffline: false,
  clockOffsetMs: 0,
  canNotify: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setOffline(state, {payload}: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
    setCanNotify(state, {payload}: PayloadAction<boolean>) {
      state.canNotify = payload;
    },
    sampleClockOffset(state, {payload: offsetMs}: PayloadAction<number>) {
      if (Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = offsetMs;
      }
    },
  },
});

export const {setOffline, setCanNotify, sampleClockOffset} =
  deviceSlice.actions;
