import dayjs from 'dayjs';
import { HOURS, LIMITS } from '../config/limits';

/**
 * A pack's alert has `packId` and `label`; a summary has `count` instead.
 * @typedef {{id: string, fireAt: number, packId?: string, label?: string, count?: number}} Alert
 */

const PACK_PREFIX = 'pack-';

export const packAlert = (packId, label, fireAt) => ({
  id: PACK_PREFIX + packId,
  packId,
  label,
  fireAt,
});

// Its time is in its id, so the next summary cannot overwrite one running late.
export const summaryAlert = (count, fireAt) => ({
  id: `summary-${fireAt}`,
  count,
  fireAt,
});

export const isSameAlert = (a, b) =>
  ['id', 'fireAt', 'label', 'count'].every(field => a[field] === b[field]);

export const alertTimeOf = timer =>
  dayjs(timer.chargedSince).add(HOURS.untilAlert, 'hour').valueOf();

const covers = (alert, own) =>
  alert.fireAt === own.fireAt && (!alert.packId || alert.id === own.id);

/**
 * What the scheduler should hold, given what it holds now.
 * @returns {{wanted: Alert[], late: Alert[], outdatedIds: string[], idByPack: Map<string, string>}}
 *   `late` are pending past their time. Android has yet to deliver them, so they
 *   are left alone, and they take up places. `outdatedIds` are on show and no
 *   longer true.
 */
export function planAlerts({ packs, timers, pending, deliveredIds, now }) {
  const all = Object.values(timers)
    .filter(({ packId }) => packs[packId]?.archived === false)
    .map(t => packAlert(t.packId, packs[t.packId].label, alertTimeOf(t)))
    .sort((a, b) => a.fireAt - b.fireAt || (a.id < b.id ? -1 : 1));
  const isDue = alert => alert.fireAt <= now || timers[alert.packId].notified;
  const due = all.filter(isDue);
  const coming = all.filter(alert => !isDue(alert));

  // Late alerts never take the last place from those still to come.
  const late = pending
    .filter(alert => due.some(own => covers(alert, own)))
    .slice(0, LIMITS.pendingAlerts - Math.min(1, coming.length));
  const places = LIMITS.pendingAlerts - late.length;

  const wanted = coming.slice(0, coming.length > places ? places - 1 : places);
  const rest = coming.slice(wanted.length);
  const idByPack = new Map([...wanted, ...late].map(a => [a.packId, a.id]));
  if (rest.length > 0) {
    const summary = summaryAlert(rest.length, rest[0].fireAt);
    wanted.push(summary);
    rest.forEach(({ packId }) => idByPack.set(packId, summary.id));
  }
  const outdatedIds = deliveredIds.filter(id =>
    id.startsWith(PACK_PREFIX)
      ? !due.some(own => own.id === id)
      : due.length === 0,
  );
  return { wanted, late, outdatedIds, idByPack };
}
