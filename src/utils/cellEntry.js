import { VALID_CELL } from '../config/chemistries';
import { ENTRY_MODE } from '../config/statuses';
import { verdictFor } from './advice';
import { isWithin, nextIndexWhere, replaceAt } from './collections';
import {
  centivoltsOf,
  draftOf,
  EMPTY_DRAFT,
  hasBothDecimals,
  KEY,
  pressKey,
  reachableSpans,
  readoutOf,
} from './keypad';
import { CHECKED_CELL, inputOf, measure, OUT_OF_RANGE } from './statusEngine';
import { problemBanner, promptBanner } from './voltageEntry';
import { formatCentivolts, formatRange } from './volts';

const CELL_RANGE = `A cell reads ${formatRange(CHECKED_CELL.min, CHECKED_CELL.max)} V`;
const LOW_AVERAGE = `Average is under ${formatCentivolts(VALID_CELL.min)} V`;

function cellOf({ text }) {
  const centivolts = centivoltsOf(text);
  return centivolts !== null && isWithin(centivolts, CHECKED_CELL)
    ? centivolts
    : null;
}

export const startCellEntry = (pack, log) => ({
  index: 0,
  touched: false,
  drafts: log
    ? inputOf(log).cells.map(draftOf)
    : Array(pack.cellCount).fill(EMPTY_DRAFT),
});

export const goToCell = (entry, index) => ({
  ...entry,
  index,
  drafts: entry.drafts.map(draft => ({ ...draft, prefilled: true })),
});

export function pressCellKey(entry, key) {
  const { index } = entry;
  // The third digit has already moved on, so backspace follows it back.
  if (key === KEY.backspace && !entry.drafts[index].text && index > 0) {
    return pressCellKey(goToCell(entry, index - 1), key);
  }
  const draft = pressKey(entry.drafts[index], key);
  const drafts = replaceAt(entry.drafts, index, draft);
  const typed = { index, drafts, touched: true };
  const next = nextIndexWhere(drafts, index, other => cellOf(other) === null);
  return hasBothDecimals(draft.text) && cellOf(draft) !== null && next !== -1
    ? goToCell(typed, next)
    : typed;
}

/** As `judgeEntry`, with each cell's centivolts, or null where it has none. */
export function judgeCellEntry(pack, { index, drafts }) {
  const { text } = drafts[index];
  const cells = drafts.map(cellOf);
  const shown = { cells, readout: readoutOf(text, cells[index] !== null) };

  if (cells.includes(null)) {
    const banner = reachableSpans(text).some(s => s.min <= CHECKED_CELL.max)
      ? promptBanner(text, `Type cell ${index + 1}`, CELL_RANGE)
      : problemBanner('Check this cell', CELL_RANGE);
    return { ...shown, banner };
  }

  const input = { mode: ENTRY_MODE.CELLS, cells };
  const reading = measure(pack, input);
  return reading
    ? { ...shown, input, banner: verdictFor(pack, reading) }
    : {
        ...shown,
        mayBeDead: true,
        banner: problemBanner(OUT_OF_RANGE, LOW_AVERAGE),
      };
}
