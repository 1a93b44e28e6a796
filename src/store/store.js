import { combineSlices, configureStore } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { createAlertListener } from './alertReconciler';
import alertsSlice, { alertPressed } from './slices/alertsSlice';
import entitlementSlice from './slices/entitlementSlice';
import historySlice from './slices/historySlice';
import latestLogsSlice from './slices/latestLogsSlice';
import packsSlice from './slices/packsSlice';
import runtimeSlice from './slices/runtimeSlice';
import settingsSlice from './slices/settingsSlice';
import timersSlice from './slices/timersSlice';
import undoSlice from './slices/undoSlice';

const reducer = combineSlices(
  alertsSlice,
  entitlementSlice,
  historySlice,
  latestLogsSlice,
  packsSlice,
  runtimeSlice,
  settingsSlice,
  timersSlice,
  undoSlice,
);

/** @param {{storage, scheduler, billing, clock, files}} services */
export default function createStore(services) {
  const extraArgument = {
    writeQueue: pLimit(1),
    alertQueue: pLimit(1),
    ...services,
  };
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both would walk every reading of a restore or an import.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createAlertListener()),
  });
  // Now rather than on mount: a press can arrive before there is any screen.
  services.scheduler.onPress(packId =>
    store.dispatch(alertPressed({ packId })),
  );
  return store;
}
