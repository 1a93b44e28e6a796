import { createSlice } from '@reduxjs/toolkit';
import { v4 as uuid } from 'uuid';
import { keyById } from '../../utils/collections';
import { FRESH_DOCUMENTS } from '../../utils/documents';
import { labelsForNewPacks } from '../../utils/labels';
import { recomputeLogs } from '../../utils/readings';
import { buildPack, isSameKind } from '../../utils/records';
import { mirrorDocument } from '../events';
import { selectTakenLabels } from '../selectors';
import { createChange, requirePack } from '../writePath';

export const addPacks = createChange(
  'packs/add',
  ({ howMany = 1, ...fields }, { state, timestamp }) => {
    const taken = selectTakenLabels(state);
    const added = labelsForNewPacks(fields.label, howMany, taken).map(label =>
      buildPack({ ...fields, label, id: uuid(), createdAt: timestamp }),
    );
    return {
      documents: { packs: { ...state.packs, ...keyById(added) } },
      result: added,
    };
  },
);

export const updatePack = createChange(
  'packs/update',
  async ({ packId, ...fields }, { state, storage, timestamp }) => {
    const old = requirePack(state, packId);
    const pack = buildPack({ ...old, ...fields, updatedAt: timestamp });
    const documents = { packs: { ...state.packs, [packId]: pack } };
    if (isSameKind(old, pack)) {
      return { documents };
    }
    const logs = recomputeLogs(pack, await storage.readHistory(old));
    return { documents, histories: { [packId]: logs } };
  },
);

export const deletePack = createChange(
  'packs/delete',
  ({ packId }, { state, timestamp }) => {
    const packs = { ...state.packs };
    delete packs[packId];
    return {
      documents: { packs },
      histories: { [packId]: [] },
      setAsideAt: timestamp,
    };
  },
);

export default createSlice({
  name: 'packs',
  initialState: FRESH_DOCUMENTS.packs,
  reducers: {},
  extraReducers: mirrorDocument('packs'),
});
