import { STATUS } from '../config/statuses';
import { summariseCells } from './cellCheck';

function latestOf(logs) {
  const check = logs.findLast(log => log.cellVolts);
  return {
    log: logs.at(-1),
    count: logs.length,
    cellCheck: check ? summariseCells(check.cellVolts) : null,
  };
}

function timerOf(logs, previous) {
  const runStart = logs.findLastIndex(log => log.status !== STATUS.CHARGED) + 1;
  if (runStart === logs.length) {
    return null;
  }
  const { packId, loggedAt: chargedSince } = logs[runStart];
  return previous?.chargedSince === chargedSince
    ? previous
    : { packId, chargedSince, notificationId: null, notified: false };
}

function put(document, packId, value) {
  if (value) {
    document[packId] = value;
  } else {
    delete document[packId];
  }
}

/** The `latestLogs` and `timers` documents, once these histories are written. */
export function deriveFromHistories(before, histories) {
  const latestLogs = { ...before.latestLogs };
  const timers = { ...before.timers };
  for (const [packId, logs] of Object.entries(histories)) {
    put(latestLogs, packId, logs.length > 0 && latestOf(logs));
    put(timers, packId, timerOf(logs, timers[packId]));
  }
  return { latestLogs, timers };
}
