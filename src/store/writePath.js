import { createAsyncThunk } from '@reduxjs/toolkit';
import { deriveFromHistories } from '../utils/derive';
import { assertWithinLimits } from '../utils/limitChecks';
import { Refusal } from '../utils/refusal';
import { toTimestamp } from '../utils/time';
import { committed } from './events';

/**
 * @typedef {object} Change
 * @property {object} [documents] the launch documents that it replaces, by name
 * @property {object} [histories] the lists of readings that it replaces, by pack
 * @property {object} [undo] what the undo slice should offer
 * @property {unknown} [result] what the thunk resolves with
 * Its other fields are options of the storage module's `write`.
 */

export function requirePack(state, packId) {
  if (!state.packs[packId]) {
    throw new Refusal('This pack has been deleted.');
  }
  return state.packs[packId];
}

function withDerivedDocuments(state, { documents, histories }) {
  const derived =
    histories && deriveFromHistories({ ...state, ...documents }, histories);
  return {
    documents: { ...documents, ...derived },
    histories: histories ?? {},
  };
}

/**
 * Makes a thunk that changes stored data. Changes run one at a time, each on the
 * state that the last one left, and the store hears of one only once it is on
 * disk.
 * @param {(arg, context) => Change | null | Promise<Change | null>} prepare
 */
export const createChange = (cause, prepare) =>
  createAsyncThunk(cause, (arg, { dispatch, getState, extra }) =>
    extra.writeQueue(async () => {
      const { storage, clock } = extra;
      const state = getState();
      const now = clock.now();
      const timestamp = toTimestamp(now);
      const change = await prepare(arg, { state, storage, now, timestamp });
      if (!change) {
        return undefined;
      }

      const { documents, histories } = withDerivedDocuments(state, change);
      const after = { ...state, ...documents };
      assertWithinLimits(after);
      await storage.write({
        ...change,
        documents,
        histories,
        labelOf: packId => after.packs[packId].label,
      });

      dispatch(
        committed({ documents, histories, undo: change.undo, now, cause }),
      );
      return change.result;
    }),
  );
