import { STATUS } from '../config/statuses';
import { sum } from './collections';
import { isMarkMode } from './statusEngine';
import { msSince } from './time';

/** Each unbroken run of a status, with the reading that ended it. */
function runsOf(logs, status) {
  const runs = [];
  logs.forEach((log, index) => {
    const wasIn = logs[index - 1]?.status === status;
    if (log.status === status && !wasIn) {
      runs.push({ first: log });
    } else if (log.status !== status && wasIn) {
      runs.at(-1).endedBy = log;
    }
  });
  return runs;
}

const lowestCellOf = log => Math.min(...(log.cellVolts ?? [log.perCellVolts]));

export function treatmentOf(logs, now) {
  const charges = runsOf(logs, STATUS.CHARGED);
  const measured = logs.filter(log => !isMarkMode(log.entryMode));
  return {
    charges: charges.length,
    msFull: sum(
      charges.map(({ first, endedBy }) =>
        msSince(first.loggedAt, endedBy ? Date.parse(endedBy.loggedAt) : now),
      ),
    ),
    lowestVolts:
      measured.length > 0 ? Math.min(...measured.map(lowestCellOf)) : null,
    deepLows: runsOf(logs, STATUS.DEEP_LOW).length,
  };
}
