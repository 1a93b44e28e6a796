import createBillingStandIn from '../standIns/billing';
import browserFiles from '../standIns/browserFiles';
import createClockStandIn from '../standIns/clock';
import createSchedulerStandIn from '../standIns/scheduler';
import createFallibleStorage from '../standIns/storage';

const PERMISSION_KEY = 'stand-in-permission';

// On a phone these changes are made outside the app, which then comes back.
const outsideTheApp = change => async value => {
  await change(value);
  document.dispatchEvent(new Event('visibilitychange'));
};

export default function createPreviewServices() {
  const clock = createClockStandIn(localStorage);
  const billing = createBillingStandIn(localStorage);
  const scheduler = createSchedulerStandIn(
    clock,
    localStorage.getItem(PERMISSION_KEY) ?? undefined,
  );
  scheduler.subscribe(() =>
    localStorage.setItem(PERMISSION_KEY, scheduler.getState().permission),
  );
  setInterval(scheduler.fireDue, 1000);

  return {
    storage: createFallibleStorage(),
    files: browserFiles,
    billing: { ...billing, refund: outsideTheApp(billing.refund) },
    scheduler: {
      ...scheduler,
      setPermission: outsideTheApp(scheduler.setPermission),
      openSettings: outsideTheApp(scheduler.openSettings),
    },
    clock: {
      now: clock.now,
      advance: outsideTheApp(ms => {
        clock.advance(ms);
        scheduler.fireDue();
      }),
    },
  };
}
