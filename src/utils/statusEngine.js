import { CHEMISTRIES, VALID_CELL } from '../config/chemistries';
import { ENTRY_MODE, STATUS } from '../config/statuses';
import { isWithin, sum } from './collections';
import { perCellOf, toCentivolts, toVolts } from './volts';

/**
 * What the pilot gave, in centivolts. A mark carries no value.
 * @typedef {{mode: string, centivolts?: number, cells?: number[]}} Input
 */

export const OUT_OF_RANGE = 'Check cell count or reading';

// One cell of a check may be dead, as long as the average is valid.
export const CHECKED_CELL = { min: 0, max: VALID_CELL.max };

function totalOf({ chemistry, cellCount }, { mode, centivolts, cells }) {
  switch (mode) {
    case ENTRY_MODE.PER_CELL:
      return centivolts * cellCount;
    case ENTRY_MODE.CELLS:
      return sum(cells);
    case ENTRY_MODE.MARKED_FULL:
      return CHEMISTRIES[chemistry].full * cellCount;
    case ENTRY_MODE.MARKED_STORED:
      return CHEMISTRIES[chemistry].storageTarget * cellCount;
    default:
      return centivolts;
  }
}

function classify(chemistry, perCell, cells = [perCell]) {
  const limits = CHEMISTRIES[chemistry];
  if (Math.max(...cells) >= limits.chargedFrom) {
    return STATUS.CHARGED;
  }
  if (Math.min(...cells) < limits.deepLowBelow) {
    return STATUS.DEEP_LOW;
  }
  if (perCell > limits.storageMax) {
    return STATUS.ABOVE_STORAGE;
  }
  return perCell < limits.storageMin ? STATUS.NEEDS_CHARGE : STATUS.STORAGE;
}

const fitsPack = (cells, pack) =>
  cells.length === pack.cellCount &&
  cells.every(cell => isWithin(cell, CHECKED_CELL));

export const perCellOfInput = (pack, input) =>
  perCellOf(totalOf(pack, input), pack.cellCount);

/**
 * The voltage fields of a reading, or null when the input is out of range.
 * @param {Input} input
 */
export function measure(pack, input) {
  const { mode, cells } = input;
  const perCell = perCellOfInput(pack, input);
  if (!isWithin(perCell, VALID_CELL) || (cells && !fitsPack(cells, pack))) {
    return null;
  }
  return {
    totalVolts: toVolts(totalOf(pack, input)),
    perCellVolts: toVolts(perCell),
    status: classify(pack.chemistry, perCell, cells),
    entryMode: mode,
    ...(cells && { cellVolts: cells.map(toVolts) }),
  };
}

/** @returns {Input} what the reading was made from */
export function inputOf(reading) {
  const mode = reading.entryMode;
  switch (mode) {
    case ENTRY_MODE.TOTAL:
      return { mode, centivolts: toCentivolts(reading.totalVolts) };
    case ENTRY_MODE.PER_CELL:
      return { mode, centivolts: toCentivolts(reading.perCellVolts) };
    case ENTRY_MODE.CELLS:
      return { mode, cells: reading.cellVolts.map(toCentivolts) };
    default:
      return { mode };
  }
}

export const isTypedMode = mode =>
  mode === ENTRY_MODE.TOTAL || mode === ENTRY_MODE.PER_CELL;

export const isMarkMode = mode =>
  mode === ENTRY_MODE.MARKED_FULL || mode === ENTRY_MODE.MARKED_STORED;

export function isOvercharged(pack, { perCellVolts, cellVolts = [] }) {
  const highest = toCentivolts(Math.max(perCellVolts, ...cellVolts));
  return highest > CHEMISTRIES[pack.chemistry].overchargedAbove;
}
