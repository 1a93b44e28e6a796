import { Refusal } from '../refusal';
import { DATE_ORDER, readDate } from './dates';
import { nameColumns } from './headers';
import { columnQuestion, NONE } from './questions';
import {
  readCapacity,
  readCellCount,
  readCentivolts,
  readChemistry,
} from './values';

const VOLTAGE_FIELDS = ['cellVolts', 'total', 'perCell', 'volts'];

const readAnyDate = text =>
  readDate(text, DATE_ORDER.dayFirst) ?? readDate(text, DATE_ORDER.monthFirst);

// A bare whole number is a count of something; a decimal is not a name.
const readMeterValue = text =>
  /^\d+$/.test(text) ? null : readCentivolts(text);
const readLabel = text => (readMeterValue(text) === null ? text : null);

// Asked for when no header names them and an unnamed column could hold them.
const SOUGHT = [
  { field: 'label', name: "pack's label", read: readLabel, required: true },
  { field: 'chemistry', name: 'chemistry', read: readChemistry },
  { field: 'cellCount', name: 'cell count', read: readCellCount },
  { field: 'capacityMah', name: 'capacity', read: readCapacity },
  { field: 'volts', name: 'voltage', read: readMeterValue },
  { field: 'date', name: 'date of the reading', read: readAnyDate },
];

// What people type in a cell that they have no value for.
const NO_VALUE = /^([-–—?]+|#?n\/?a|null|none|nan)$/i;
const FREE_TEXT = ['label', 'note', 'packNote'];

const EXAMPLES = 20;

function examplesIn(rows, index) {
  const first = rows.findIndex(row => row.cells[index]);
  return rows
    .slice(first, first + EXAMPLES)
    .map(row => row.cells[index])
    .filter(Boolean);
}

const LAYOUT =
  'Stowvolt needs one row for each pack or reading, with its label.';

function isMissing(field, { fields, cells }) {
  const hasVolts = cells.length > 0 || VOLTAGE_FIELDS.some(f => f in fields);
  if (field === 'volts') {
    return !hasVolts;
  }
  return !(field in fields) && (field !== 'date' || hasVolts);
}

/**
 * Settles which column holds what, asking where the header does not say.
 * @returns {{textOf: Function, titleOf: Function, unused: string[]} | null} null
 *   while a question is open
 */
export function settleColumns({ header, rows }, ask) {
  if (header.filter(readAnyDate).length > 1) {
    throw new Refusal(`The file has a column for each date. ${LAYOUT}`);
  }
  const { fields, cells } = nameColumns(header);
  const all = header.map((title, index) => ({
    index,
    title: title || `Column ${index + 1}`,
    examples: examplesIn(rows, index),
  }));
  const unnamed = () =>
    all.filter(
      ({ index }) => ![...Object.values(fields), ...cells].includes(index),
    );

  for (const sought of SOUGHT) {
    if (!isMissing(sought.field, { fields, cells })) {
      continue;
    }
    const candidates = unnamed()
      .map(column => ({
        ...column,
        example: column.examples.find(text => sought.read(text) !== null),
      }))
      .filter(({ example }) => example);
    const answer =
      candidates.length > 0 ? ask(columnQuestion(sought, candidates)) : NONE;
    if (answer === undefined) {
      return null;
    }
    if (answer !== NONE) {
      fields[sought.field] = answer;
    } else if (sought.required) {
      throw new Refusal(
        `The file has no column for the ${sought.name}. ${LAYOUT}`,
      );
    }
  }

  const valueAt = (row, index) => {
    // Japanese and Chinese keyboards type full-width digits.
    const text = row.cells[index]?.normalize('NFKC') ?? '';
    return NO_VALUE.test(text) ? '' : text;
  };
  return {
    textOf(row, field) {
      if (!(field in fields)) {
        return field === 'cellVolts'
          ? cells
              .map(index => valueAt(row, index))
              .join(' ')
              .trim()
          : '';
      }
      return FREE_TEXT.includes(field)
        ? (row.cells[fields[field]] ?? '')
        : valueAt(row, fields[field]);
    },
    titleOf: field => all[fields[field]].title,
    unused: unnamed()
      .filter(({ index, examples }) => header[index] || examples.length > 0)
      .map(({ title }) => title),
  };
}

export const hasReading = (row, columns) =>
  VOLTAGE_FIELDS.some(field => columns.textOf(row, field) !== '');

/**
 * Makes `read(field, reader, complaint)` for a row: undefined for an empty cell,
 * and a refusal that quotes the cell when the reader cannot make sense of it.
 */
export const fieldReader = (row, columns) => (field, reader, complaint) => {
  const text = columns.textOf(row, field);
  const value = text === '' ? undefined : reader(text);
  if (value === null) {
    throw new Refusal(`${text} is ${complaint}`);
  }
  return value;
};
