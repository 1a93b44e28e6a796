import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { PERMISSION } from '../config/premium';
import { isSameAlert, planAlerts } from '../utils/alertPlan';
import { committed, foregrounded, launched, minutePassed } from './events';
import { selectAlertsInEffect, selectIsReady } from './selectors';
import { passFinished } from './slices/alertsSlice';
import { recordEntitlement } from './slices/entitlementSlice';
import { recordAlertState } from './slices/timersSlice';

async function readPermission(scheduler, state, mayAsk) {
  const permission = await scheduler.getPermission();
  // Android reports "never asked" as denied, so only our own record can tell.
  const unasked =
    permission === PERMISSION.UNKNOWN ||
    (permission === PERMISSION.DENIED &&
      state.settings.notificationPermission === PERMISSION.UNKNOWN);
  if (!unasked) {
    return permission;
  }
  return mayAsk && selectAlertsInEffect(state)
    ? scheduler.requestPermission()
    : PERMISSION.UNKNOWN;
}

const schedule = (scheduler, { packId, label, count, fireAt }) =>
  packId
    ? scheduler.schedule(packId, label, fireAt)
    : scheduler.scheduleSummary(count, fireAt);

// One failure must neither stop the other calls nor let the next pass start
// while they are still under way.
async function finishAll(calls) {
  await Promise.allSettled(calls);
  await Promise.all(calls);
}

async function applyPlan(scheduler, pending, { wanted, late }, recreate) {
  const keptIds = new Set([...wanted, ...late].map(alert => alert.id));
  const unwanted = pending.filter(alert => !keptIds.has(alert.id));
  // Cancelling comes first, so that the platform's cap is never passed.
  if (keptIds.size === 0 && unwanted.length > 0) {
    await scheduler.cancelAll();
  } else {
    await finishAll(unwanted.map(alert => scheduler.cancel(alert.id)));
  }
  await finishAll(
    wanted
      .filter(alert => recreate || !pending.some(p => isSameAlert(p, alert)))
      .map(alert => schedule(scheduler, alert)),
  );
}

async function runPass(getState, { scheduler, clock }, { mayAsk, recreate }) {
  const permission = await readPermission(scheduler, getState(), mayAsk);
  const pending = await scheduler.listPending();
  const deliveredIds = await scheduler.listDelivered();
  const state = getState();
  const now = clock.now();
  const live = selectAlertsInEffect(state) && permission === PERMISSION.GRANTED;
  const timers = live ? state.timers : {};
  const plan = planAlerts({
    packs: state.packs,
    timers,
    pending,
    deliveredIds,
    now,
  });
  // A pass that failed may have been one that had to create everything again.
  await applyPlan(scheduler, pending, plan, recreate || state.alerts.failing);
  await finishAll(plan.outdatedIds.map(id => scheduler.dismiss(id)));
  return { permission, timers: state.timers, idByPack: plan.idByPack, now };
}

const reconcileAlerts = options => (dispatch, getState, services) =>
  services.alertQueue(async () => {
    // Unreadable data is not an empty fleet: its alerts must stay.
    if (!selectIsReady(getState())) {
      return;
    }
    try {
      const outcome = await runPass(getState, services, options);
      dispatch(passFinished({ failing: false }));
      await dispatch(recordAlertState(outcome));
    } catch {
      dispatch(passFinished({ failing: true }));
    }
  });

/** The only caller of the scheduler's `schedule` and `cancel`. */
export function createAlertListener() {
  const listener = createListenerMiddleware();
  const reconcileOn = (matcher, optionsFor) =>
    listener.startListening({
      matcher,
      effect: (action, { dispatch }) =>
        dispatch(reconcileAlerts(optionsFor(action.payload))),
    });

  // A force-stop drops Android's alarms but leaves them listed as pending, and
  // iOS keeps no time zone with a trigger.
  reconcileOn(isAnyOf(launched, foregrounded), () => ({ recreate: true }));
  reconcileOn(minutePassed.match, () => ({}));
  reconcileOn(
    action =>
      committed.match(action) &&
      action.payload.cause !== recordAlertState.typePrefix,
    ({ cause }) => ({ mayAsk: cause !== recordEntitlement.typePrefix }),
  );
  return listener.middleware;
}
