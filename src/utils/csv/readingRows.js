import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../config/limits';
import { ENTRY_MODE } from '../../config/statuses';
import { countOf } from '../formatters';
import { forEachPaced } from '../pacing';
import { buildLog } from '../readings';
import { isId } from '../records';
import { Refusal } from '../refusal';
import { isMarkMode, measure, perCellOfInput } from '../statusEngine';
import { toTimestamp } from '../time';
import { fieldReader, hasReading } from './columns';
import { orderShownBy, readDate, readTimestamp } from './dates';
import {
  dateOrderQuestion,
  NONE,
  undatedQuestion,
  voltsModeQuestion,
} from './questions';
import { checkedLength, readCellVoltages, readCentivolts } from './values';

const { TOTAL, PER_CELL, CELLS } = ENTRY_MODE;

// A meter's total and the sum of its cells differ by a little rounding.
const AGREEMENT_PER_CELL = 2;

/** How to read the file's dates and voltages, asking what its rows do not show. */
export async function settleConventions(entries, columns, now, ask) {
  const exampleByOrder = new Map();
  let someUndated = false;
  let allTotals = true;
  await forEachPaced(entries, ({ row, fields }) => {
    if (hasReading(row, columns)) {
      const date = columns.textOf(row, 'date');
      const centivolts = readCentivolts(columns.textOf(row, 'volts'));
      exampleByOrder.set(orderShownBy(date), date);
      someUndated ||= date === '';
      allTotals &&=
        centivolts === null ||
        measure(fields, { mode: TOTAL, centivolts }) !== null;
    }
  });

  exampleByOrder.delete(null);
  const [firstExample] = exampleByOrder.values();
  const example = exampleByOrder.get('either') ?? firstExample;
  const shown = [...exampleByOrder.keys()].filter(order => order !== 'either');
  return {
    dateOrder:
      example && shown.length !== 1
        ? ask(dateOrderQuestion(example))
        : shown[0],
    voltsMode: allTotals
      ? TOTAL
      : ask(voltsModeQuestion(columns.titleOf('volts'))),
    undatedDay: someUndated ? ask(undatedQuestion(now)) : NONE,
  };
}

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
 * A row's reading with its time and place in the pack's list, or null when the
 * row only lists a pack.
 */
export function readReading(row, columns, pack, conventions, now) {
  const text = field => columns.textOf(row, field);
  const day = text('date') || conventions.undatedDay;
  if (!hasReading(row, columns) || day === NONE) {
    return null;
  }
  const input = readInput(row, columns, pack, conventions.voltsMode);
  const when = day.includes(':') ? day : `${day} ${text('time')}`.trim();
  const time = readDate(when, conventions.dateOrder);
  if (time === null) {
    throw new Refusal(`${when} is not a date`);
  }
  // A mistyped year would stay the latest reading and put off its alert. Our own
  // exports may be ahead, from a phone whose clock was.
  const isOurs = isId(text('logId'));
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
}
