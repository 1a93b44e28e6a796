import { createSlice } from '@reduxjs/toolkit';
import { emptyHistories, FRESH_DOCUMENTS } from '../../utils/documents';
import { mirrorDocument } from '../events';
import { createChange } from '../writePath';

export const changeSettings = createChange(
  'settings/change',
  (fields, { state }) => ({
    documents: { settings: { ...state.settings, ...fields } },
  }),
);

export const eraseAllData = createChange(
  'settings/eraseAll',
  (_, { state }) => ({
    documents: { ...FRESH_DOCUMENTS, entitlement: state.entitlement },
    histories: emptyHistories(Object.keys(state.packs)),
    clearSetAside: true,
  }),
);

export default createSlice({
  name: 'settings',
  initialState: FRESH_DOCUMENTS.settings,
  reducers: {},
  extraReducers: mirrorDocument('settings'),
});
