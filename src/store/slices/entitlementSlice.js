import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { PREMIUM_PRODUCT_ID } from '../../config/premium';
import { FRESH_DOCUMENTS } from '../../utils/documents';
import { mirrorDocument } from '../events';
import { selectIsReady } from '../selectors';
import { createChange } from '../writePath';

const entitlementFrom = ({ status, purchaseToken }, verifiedAt) =>
  status === 'purchased'
    ? {
        premium: true,
        productId: PREMIUM_PRODUCT_ID,
        purchaseToken,
        verifiedAt,
      }
    : FRESH_DOCUMENTS.entitlement;

const unlockPremium = createChange(
  'entitlement/unlock',
  (answer, { state, timestamp }) => ({
    documents: {
      entitlement: entitlementFrom(answer, timestamp),
      settings: { ...state.settings, overnightAlerts: true },
    },
  }),
);

const createPurchase = (type, askStore) =>
  createAsyncThunk(type, async (_, { dispatch, extra }) => {
    const answer = await askStore(extra.billing);
    if (answer.status === 'purchased') {
      await dispatch(unlockPremium(answer)).unwrap();
    }
    return answer.status;
  });

export const buyPremium = createPurchase('entitlement/buy', billing =>
  billing.buy(PREMIUM_PRODUCT_ID),
);

export const restorePremium = createPurchase('entitlement/restore', billing =>
  billing.restore(),
);

export const recordEntitlement = createChange(
  'entitlement/record',
  ({ answer, cached }, { state, timestamp }) =>
    // A purchase made while the store was answering is newer than the answer.
    state.entitlement === cached
      ? { documents: { entitlement: entitlementFrom(answer, timestamp) } }
      : null,
);

export const verifyEntitlement = createAsyncThunk(
  'entitlement/verify',
  async (_, { dispatch, getState, extra }) => {
    const cached = getState().entitlement;
    const answer = await extra.billing.getEntitlement();
    if (answer.status === (cached.premium ? 'none' : 'purchased')) {
      await dispatch(recordEntitlement({ answer, cached }));
    }
  },
  { condition: (_, { getState }) => selectIsReady(getState()) },
);

export default createSlice({
  name: 'entitlement',
  initialState: FRESH_DOCUMENTS.entitlement,
  reducers: {},
  extraReducers: mirrorDocument('entitlement'),
});
