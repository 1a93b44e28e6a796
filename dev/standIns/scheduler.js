import { LIMITS } from '../../src/config/limits';
import { PERMISSION } from '../../src/config/premium';
import { packAlert, summaryAlert } from '../../src/utils/alertPlan';

/** A Scheduler that keeps its alerts in memory, and is as strict as a phone's. */
export default function createSchedulerStandIn(
  clock,
  permission = PERMISSION.UNKNOWN,
) {
  let state = { permission, pending: [], delivered: [] };
  let pressHandler;
  const listeners = new Set();

  function update(fields) {
    state = { ...state, ...fields };
    listeners.forEach(listener => listener());
  }

  const without = (alerts, id) => alerts.filter(alert => alert.id !== id);

  async function create(alert) {
    const others = without(state.pending, alert.id);
    if (alert.fireAt <= clock.now() || others.length >= LIMITS.pendingAlerts) {
      throw new RangeError('The alert is in the past, or there are too many');
    }
    update({ pending: [...others, alert] });
    return alert.id;
  }

  const dismiss = async id =>
    update({ delivered: without(state.delivered, id) });

  return {
    schedule: (packId, label, fireAt) =>
      create(packAlert(packId, label, fireAt)),
    scheduleSummary: (count, fireAt) => create(summaryAlert(count, fireAt)),
    cancel: async id => update({ pending: without(state.pending, id) }),
    cancelAll: async () => update({ pending: [] }),
    listPending: async () => state.pending,
    listDelivered: async () => state.delivered.map(alert => alert.id),
    dismiss,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === PERMISSION.UNKNOWN) {
        update({ permission: PERMISSION.GRANTED });
      }
      return state.permission;
    },
    // As if the pilot went there and allowed notifications.
    openSettings: async () => update({ permission: PERMISSION.GRANTED }),
    onPress(handler) {
      pressHandler = handler;
    },

    setPermission: next => update({ permission: next }),
    fireDue() {
      for (const alert of state.pending.filter(a => a.fireAt <= clock.now())) {
        update({
          pending: without(state.pending, alert.id),
          delivered: [...without(state.delivered, alert.id), alert],
        });
      }
    },
    press(alert) {
      dismiss(alert.id);
      pressHandler(alert.packId ?? null);
    },
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
