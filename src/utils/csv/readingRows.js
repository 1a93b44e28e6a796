import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../config/limits';
import { ENTRY_MODE } from '../../config/statuses';
import { groupBy } from '../collections';
import { countOf } from '../formatters';
import { buildLog } from '../readings';
import { isId } from '../records';
import { Refusal } from '../refusal';
import { isMarkMode, perCellOfInput } from '../statusEngine';
import { toTimestamp } from '../time';
import { fieldReader, hasReading } from './columns';
import { readDate, readTimestamp, withTime } from './dates';
import { AS_ABOVE, NONE } from './questions';
import { checkedLength, readCellVoltages, readCentivolts } from './values';

const { TOTAL, PER_CELL, CELLS } = ENTRY_MODE;

// A meter's total and the sum of its cells differ by a little rounding.
const AGREEMENT_PER_CELL = 2;

function readInput(row, columns, pack, voltsMode) {
  const read = fieldReader(row, columns);
  const typed = (field, mode) => ({
    mode,
    centivolts: read(field, readCentivolts, 'not a voltage'),
  });
  const cells = read('cellVolts', readCellVoltages, 'not a list of voltages');
  if (cells && cells.length !== pack.cellCount) {
    throw new Refusal(
      `${countOf(cells.length, 'cell voltage')} for a pack of ${countOf(pack.cellCount, 'cell')}`,
    );
  }
  const given = [
    { mode: CELLS, cells },
    typed('total', TOTAL),
    typed('volts', voltsMode),
    typed('perCell', PER_CELL),
  ].filter(input => input.cells || input.centivolts !== undefined);

  const mode = columns.textOf(row, 'entryMode');
  const input = isMarkMode(mode)
    ? { mode }
    : (given.find(other => other.mode === mode) ?? given[0]);
  const gapTo = other =>
    Math.abs(perCellOfInput(pack, other) - perCellOfInput(pack, input));
  if (given.some(other => gapTo(other) > AGREEMENT_PER_CELL)) {
    throw new Refusal("The row's voltages disagree with each other");
  }
  return input;
}

/**
 * Makes the function that gives a row's reading, with its time and its place in
 * an export's list, or null when the row only lists a pack.
 */
export function readingReader(entries, columns, conventions, now) {
  const { measured, dateOrder, voltsMode, undatedDay } = conventions;
  const rowsById = groupBy(entries, ({ row }) => columns.textOf(row, 'logId'));

  return ({ row, dateAbove }, pack) => {
    const text = field => columns.textOf(row, field);
    const day =
      text('date') || (undatedDay === AS_ABOVE ? dateAbove : undatedDay);
    if (!measured || !hasReading(row, columns) || day === NONE) {
      return null;
    }
    const input = readInput(row, columns, pack, voltsMode);
    const when = withTime(day, text('time'));
    const time = readDate(when, dateOrder);
    if (time === null) {
      throw new Refusal(`${when} is not a date with a day, month and year`);
    }
    // A row copied within an export and then changed shares its id, which then
    // names neither.
    const isOurs =
      isId(text('logId')) && rowsById.get(text('logId')).length === 1;
    // A mistyped year would stay the latest reading and put off its alert. Our own
    // exports may be ahead, from a phone whose clock was.
    if (time > now && !isOurs) {
      throw new Refusal(`${when} is in the future`);
    }
    const log = buildLog(pack, input, {
      id: isOurs ? text('logId') : uuid(),
      loggedAt: toTimestamp(time),
      editedAt: readTimestamp(text('editedAt')),
      note: checkedLength('note', text('note'), LIMITS.noteLength),
    });
    return { log, time, number: isOurs ? Number(text('number')) : 0 };
  };
}
