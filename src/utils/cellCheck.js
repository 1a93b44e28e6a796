import { BALANCED_SPREAD, VALID_CELL } from '../config/chemistries';
import { toCentivolts, toVolts } from './volts';

export function summariseCells(cellVolts) {
  const lowestVolts = Math.min(...cellVolts);
  const spread =
    toCentivolts(Math.max(...cellVolts)) - toCentivolts(lowestVolts);
  return {
    lowestCell: cellVolts.indexOf(lowestVolts) + 1,
    lowestVolts,
    spreadVolts: toVolts(spread),
  };
}

export const isUnbalanced = check =>
  Boolean(check) && toCentivolts(check.spreadVolts) > BALANCED_SPREAD;

export const hasDeadCell = check =>
  Boolean(check) && toCentivolts(check.lowestVolts) < VALID_CELL.min;
