import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

export const openSystemSettings = createAsyncThunk(
  'alerts/openSystemSettings',
  (_, { extra }) => extra.scheduler.openSettings(),
);

const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { failing: false, press: null },
  reducers: {
    passFinished(state, { payload }) {
      state.failing = payload.failing;
    },
    alertPressed(state, { payload }) {
      state.press = payload;
    },
    pressHandled(state) {
      state.press = null;
    },
  },
});

export const { alertPressed, passFinished, pressHandled } = alertsSlice.actions;
export default alertsSlice;
