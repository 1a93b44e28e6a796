import { createAction, createSlice } from '@reduxjs/toolkit';
import { explain } from '../../utils/refusal';
import { committed } from '../events';

const historyRead = createAction('history/read');

// Read and dispatched inside the queue, so that it cannot overtake a write.
export const openHistory =
  pack =>
  (dispatch, _, { storage, writeQueue }) =>
    writeQueue(async () => {
      const outcome = await storage.readHistory(pack).then(
        logs => ({ logs }),
        error => ({ problem: explain(error) }),
      );
      dispatch(historyRead({ packId: pack.id, ...outcome }));
    });

// Only the history last opened stays in memory, however large the fleet.
export default createSlice({
  name: 'history',
  initialState: { packId: null },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(historyRead, (_, { payload }) => payload)
      .addCase(committed, (state, { payload }) => {
        const logs = payload.histories[state.packId];
        return logs ? { packId: state.packId, logs } : state;
      }),
});
