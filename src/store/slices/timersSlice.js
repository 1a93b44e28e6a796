import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { alertTimeOf } from '../../utils/alertPlan';
import { FRESH_DOCUMENTS } from '../../utils/documents';
import { mirrorDocument } from '../events';
import { createChange } from '../writePath';

function timerAfterPass(timer, { timers, idByPack, now }) {
  // The pack changed while the pass ran. The next pass is already queued.
  if (timers[timer.packId]?.chargedSince !== timer.chargedSince) {
    return timer;
  }
  const fired = timer.notificationId !== null && alertTimeOf(timer) <= now;
  return {
    ...timer,
    notificationId: idByPack.get(timer.packId) ?? null,
    notified: timer.notified || fired,
  };
}

/** Stores what a pass of the reconciler found and did, if any of it is new. */
export const recordAlertState = createChange(
  'timers/recordAlertState',
  (pass, { state: { timers, settings } }) => {
    const changed = Object.values(timers)
      .map(timer => timerAfterPass(timer, pass))
      .filter(timer => !shallowEqual(timer, timers[timer.packId]))
      .map(timer => [timer.packId, timer]);
    const documents = {};
    if (changed.length > 0) {
      documents.timers = { ...timers, ...Object.fromEntries(changed) };
    }
    if (pass.permission !== settings.notificationPermission) {
      documents.settings = {
        ...settings,
        notificationPermission: pass.permission,
      };
    }
    return Object.keys(documents).length > 0 ? { documents } : null;
  },
);

export default createSlice({
  name: 'timers',
  initialState: FRESH_DOCUMENTS.timers,
  reducers: {},
  extraReducers: mirrorDocument('timers'),
});
