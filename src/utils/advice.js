import { CHEMISTRIES } from '../config/chemistries';
import { HOURS } from '../config/limits';
import {
  DEAD_CELL_ADVICE,
  ENTRY_MODE,
  STATUS,
  STATUS_ADVICE,
  UNBALANCED_ADVICE,
  UNLOGGED_ADVICE,
} from '../config/statuses';
import { hasDeadCell, isUnbalanced, summariseCells } from './cellCheck';
import { isOvercharged } from './statusEngine';
import { hoursSince } from './time';
import { formatCentivolts, formatVolts } from './volts';

/** What to do with a pack, from its entry in `latestLogs`. */
export function adviceFor(latest) {
  if (!latest) {
    return UNLOGGED_ADVICE;
  }
  const { log, cellCheck } = latest;
  if (hasDeadCell(cellCheck)) {
    return log.status === STATUS.CHARGED
      ? { ...DEAD_CELL_ADVICE, tone: 'red' }
      : DEAD_CELL_ADVICE;
  }
  return log.status === STATUS.STORAGE && isUnbalanced(cellCheck)
    ? UNBALANCED_ADVICE
    : STATUS_ADVICE[log.status];
}

const describeLowestCell = ({ lowestCell, lowestVolts }) =>
  `cell ${lowestCell} read ${formatVolts(lowestVolts)} V`;

const describeOvercharge = ({ cellVolts }) =>
  cellVolts
    ? `Cell ${cellVolts.indexOf(Math.max(...cellVolts)) + 1} overcharged`
    : 'Overcharged';

function describeTarget(pack, log) {
  const target = CHEMISTRIES[pack.chemistry].storageTarget * pack.cellCount;
  return log.status === STATUS.STORAGE
    ? STATUS_ADVICE.STORAGE.name
    : `target ${formatCentivolts(target)} V`;
}

/** The banner for a reading, saved or not, that follows `lastCheck`. */
export function verdictFor(pack, log, lastCheck) {
  const cellCheck = log.cellVolts ? summariseCells(log.cellVolts) : lastCheck;
  const { tone, icon, action } = adviceFor({ log, cellCheck });
  const cellsDecide = action !== STATUS_ADVICE[log.status].action;
  const reason = cellsDecide
    ? describeLowestCell(cellCheck)
    : describeTarget(pack, log);
  return {
    tone,
    icon,
    title: action,
    detail: `${formatVolts(log.perCellVolts)} V/cell · ${reason}`,
    warnings: [
      isOvercharged(pack, log) && describeOvercharge(log),
      !cellsDecide && isUnbalanced(cellCheck) && 'Unbalanced',
    ].filter(Boolean),
  };
}

export function flagsFor(latest, chargedSince, now) {
  if (!latest) {
    return [];
  }
  const overdue = chargedSince
    ? hoursSince(chargedSince, now) >= HOURS.untilAlert && 'Over 48 h'
    : hoursSince(latest.log.loggedAt, now) >= HOURS.untilRecheck && 'Recheck';
  return [overdue, isUnbalanced(latest.cellCheck) && 'Unbalanced'].filter(
    Boolean,
  );
}

/** What makes a pack unsafe to charge as usual, if anything. */
export function lowVoltageWarning({ log, cellCheck }) {
  if (hasDeadCell(cellCheck)) {
    return DEAD_CELL_ADVICE.action;
  }
  return log.status === STATUS.DEEP_LOW ? STATUS_ADVICE.DEEP_LOW.name : null;
}

/** The warning that a mark would hide or go against, if any. */
export function warningAgainstMark(pack, latest, mode) {
  const { log } = latest;
  const tooLow = lowVoltageWarning(latest);
  if (tooLow) {
    return tooLow;
  }
  if (isOvercharged(pack, log)) {
    return 'Overcharged';
  }
  return log.status === STATUS.CHARGED && mode === ENTRY_MODE.MARKED_STORED
    ? 'Still full'
    : null;
}
