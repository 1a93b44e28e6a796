import { createSlice } from '@reduxjs/toolkit';
import { Refusal } from '../../utils/refusal';
import { committed } from '../events';
import { editHistories } from '../historyEdits';
import { createChange } from '../writePath';

export const undoChange = createChange('undo/apply', async (offer, context) => {
  const { state } = context;
  if (offer !== state.undo) {
    throw new Refusal('That can no longer be undone.');
  }
  const { reversals } = offer;
  const { histories } = await editHistories(
    context,
    Object.keys(reversals),
    (_, pack) => reversals[pack.id].splice,
  );
  const packs = { ...state.packs };
  const timers = { ...state.timers };
  for (const { pack, timer } of Object.values(reversals)) {
    packs[pack.id] = pack;
    timers[pack.id] = timer;
  }
  return { documents: { packs, timers }, histories };
});

const undoSlice = createSlice({
  name: 'undo',
  initialState: null,
  reducers: { undoExpired: () => null },
  extraReducers: builder =>
    builder.addCase(committed, (state, { payload }) => {
      const { documents, histories, undo = null } = payload;
      // An undo is exact only while packs and readings are as its change left them.
      const outdated = documents.packs || Object.keys(histories).length > 0;
      return outdated ? undo : state;
    }),
});

export const { undoExpired } = undoSlice.actions;
export default undoSlice;
