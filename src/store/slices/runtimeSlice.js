import { createAsyncThunk, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { committed, foregrounded, launched, minutePassed } from '../events';
import { verifyEntitlement } from './entitlementSlice';

export const launch = createAsyncThunk(
  'runtime/launch',
  async (_, { dispatch, extra: { storage, clock, writeQueue } }) => {
    await writeQueue(async () => {
      const read = await storage.readLaunchDocuments();
      dispatch(launched({ ...read, now: clock.now() }));
    });
    dispatch(verifyEntitlement());
  },
);

export const returnToForeground =
  () =>
  (dispatch, _, { clock }) => {
    dispatch(foregrounded({ now: clock.now() }));
    dispatch(verifyEntitlement());
  };

export const tick =
  () =>
  (dispatch, _, { clock }) =>
    dispatch(minutePassed({ now: clock.now() }));

export default createSlice({
  name: 'runtime',
  // `faults` is null until launch has read the documents.
  initialState: { faults: null, now: 0 },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(launched, (state, { payload }) => {
        state.faults = payload.faults;
      })
      .addCase(committed, (state, { payload }) => {
        if (state.faults.length > 0) {
          state.faults = state.faults.filter(
            ({ key }) => !payload.documents[key],
          );
        }
      })
      .addMatcher(
        isAnyOf(launched, committed, foregrounded, minutePassed),
        (state, { payload }) => {
          state.now = payload.now;
        },
      ),
});
