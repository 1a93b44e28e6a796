import { VALID_CELL } from '../config/chemistries';
import { ENTRY_MODE } from '../config/statuses';
import { verdictFor } from './advice';
import { countOf } from './formatters';
import {
  centivoltsOf,
  draftOf,
  EMPTY_DRAFT,
  hasBothDecimals,
  reachableSpans,
  readoutOf,
} from './keypad';
import { measure, OUT_OF_RANGE, perCellOfInput } from './statusEngine';
import { formatRange, toCentivolts } from './volts';

const { TOTAL, PER_CELL } = ENTRY_MODE;

/** A keypad draft with its mode: empty, or holding the reading to correct. */
export function startEntry(pack, log) {
  if (!log) {
    return { ...EMPTY_DRAFT, mode: pack.lastEntryMode };
  }
  return log.entryMode === TOTAL
    ? { ...draftOf(toCentivolts(log.totalVolts)), mode: TOTAL }
    : { ...draftOf(toCentivolts(log.perCellVolts)), mode: PER_CELL };
}

export const promptBanner = (text, invitation, detail) => ({
  icon: 'dialpad',
  title: text ? 'Keep typing' : invitation,
  detail,
});

export const problemBanner = (title, detail) => ({
  icon: 'alert-circle-outline',
  title,
  detail,
  isProblem: true,
});

function holdsValidReading(pack, mode, { min, max }) {
  const perCell = centivolts => perCellOfInput(pack, { mode, centivolts });
  return perCell(max) >= VALID_CELL.min && perCell(min) <= VALID_CELL.max;
}

function describeRange(pack, mode) {
  const cells = mode === TOTAL ? pack.cellCount : 1;
  const range = formatRange(VALID_CELL.min * cells, VALID_CELL.max * cells);
  return `${countOf(cells, 'cell')} ${cells > 1 ? 'read' : 'reads'} ${range} V`;
}

/**
 * Everything that a screen shows for an entry. `input` is there only when it can
 * be saved.
 */
export function judgeEntry(pack, { text, mode }, lastCheck) {
  const input = { mode, centivolts: centivoltsOf(text) };
  const reading = measure(pack, input);
  const readout = readoutOf(text, Boolean(reading));
  if (reading) {
    const banner = verdictFor(pack, reading, lastCheck);
    return { readout, banner, input };
  }

  const range = describeRange(pack, mode);
  if (reachableSpans(text).some(span => holdsValidReading(pack, mode, span))) {
    return { readout, banner: promptBanner(text, 'Type the voltage', range) };
  }

  const otherMode = mode === TOTAL ? PER_CELL : TOTAL;
  return {
    readout,
    banner: problemBanner(OUT_OF_RANGE, range),
    betterMode: measure(pack, { ...input, mode: otherMode }) && otherMode,
    mayBeDead: perCellOfInput(pack, input) < VALID_CELL.min,
  };
}

/** Whether Auto may save without waiting for another key. */
export function isFinished(pack, { text, mode }) {
  // 252 typed per cell on a 6S pack may be the start of a total of 25.20.
  const couldGrowIntoTotal = reachableSpans(text).some(
    span => span.min < span.max && holdsValidReading(pack, TOTAL, span),
  );
  return (
    hasBothDecimals(text) &&
    !couldGrowIntoTotal &&
    measure(pack, { mode, centivolts: centivoltsOf(text) }) !== null
  );
}
