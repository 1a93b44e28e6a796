import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';
import Papa from 'papaparse';
import { LIMITS } from '../../config/limits';
import { sum } from '../collections';
import { countOf } from '../formatters';
import { letScreenDraw } from '../pacing';
import { Refusal } from '../refusal';
import { unescapeFormula } from './formulas';
import { nameColumns } from './headers';
import { readCentivolts, readChemistry } from './values';

/**
 * @typedef {{line: number, cells: string[], fault?: string}} Row
 * @typedef {{header: string[], rows: Row[]}} Table
 */

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_TO_SEARCH_FOR_HEADER = 30;
const CHUNK_CHARACTERS = 128 * 1024;
const MAX_ROWS = LIMITS.readings + LIMITS.packs + ROWS_TO_SEARCH_FOR_HEADER;

const NOT_A_TABLE = /\0|^\s*(\{|\[\s*\{|<[?!h]|%PDF)/;

const filled = cells => cells.filter(cell => cell.trim() !== '');

const lineBreaksIn = cell => cell.match(/\r\n?|\n/g)?.length ?? 0;

// Papa's own guess of the delimiter is misled by a title and by decimal commas,
// so the delimiter is whichever one makes the best header.
function findHeader(text) {
  const start = text.slice(0, CHUNK_CHARACTERS);
  const preview = ROWS_TO_SEARCH_FOR_HEADER;
  const [best] = DELIMITERS.flatMap(delimiter =>
    Papa.parse(start, { delimiter, preview }).data.map((cells, index) => ({
      delimiter,
      index,
      cells: cells.map(cell => cell.trim()),
      named: Object.keys(nameColumns(cells).fields).length,
      width: filled(cells).length,
    })),
  ).sort(
    (a, b) =>
      // A title such as "Battery" is one known name, and no header.
      (a.named > 1 || b.named > 1 ? b.named - a.named : 0) ||
      b.width - a.width ||
      a.index - b.index,
  );
  const isData = cell => readChemistry(cell) || readCentivolts(cell) !== null;
  if (best.named === 0 && best.cells.some(isData)) {
    throw new Refusal(
      'The file has no header row. Add one that names its columns, such as Label, Chemistry, Cells, Date, Volts.',
    );
  }
  return best;
}

function readRows(text, header, onProgress) {
  const rows = [];
  let rowsSeen = 0;
  let line = 1;

  function take({ data, errors: [error] }) {
    data.forEach((raw, index) => {
      if (error?.row === index && rowsSeen >= header.index) {
        throw new Refusal(
          `A quote on line ${line} is never closed. The file may be cut short.`,
        );
      }
      if (rowsSeen > header.index && filled(raw).length > 0) {
        rows.push({
          line,
          cells: raw.map(cell => unescapeFormula(cell.trim())),
        });
      }
      rowsSeen += 1;
      line += 1 + sum(raw.map(lineBreaksIn));
    });
    if (rows.length > MAX_ROWS) {
      throw new Refusal(
        `The file has too many rows: Stowvolt holds up to ${countOf(LIMITS.readings, 'reading')}.`,
      );
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter: header.delimiter,
      // Splitting CRLF at its LF also reads rows that another program appended.
      newline: Papa.parse(text.slice(0, CHUNK_CHARACTERS), {
        preview: 1,
      }).meta.linebreak.at(-1),
      chunkSize: CHUNK_CHARACTERS,
      chunk(results, parser) {
        take(results);
        onProgress?.(results.meta.cursor / text.length);
        parser.pause();
        letScreenDraw()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

function markMisshapenRows(rows, width, endsWithLineBreak) {
  for (const row of rows) {
    if (filled(row.cells.slice(width)).length > 0) {
      row.fault = 'More values than the header has columns';
    }
  }
  // Some programs leave off every row's empty cells, but not just the last's.
  const short = rows.filter(row => row.cells.length < width);
  if (!endsWithLineBreak && short[0] === rows.at(-1)) {
    short[0].fault = 'The file is cut short in this row';
  }
}

/** @returns {Promise<Table>} */
export async function readTable(bytes, onProgress) {
  await letScreenDraw();
  const text = legacyHookDecode(bytes, chardet.detect(bytes));
  if (text.trim() === '') {
    throw new Refusal('The file is empty.');
  }
  if (NOT_A_TABLE.test(text)) {
    throw new Refusal(
      'The file is not a CSV. Save a spreadsheet as CSV first, or use "Restore backup" for a backup.',
    );
  }
  const header = findHeader(text);
  const rows = await readRows(text, header, onProgress);
  if (rows.length === 0) {
    throw new Refusal('The file has no rows under its header.');
  }
  markMisshapenRows(rows, header.cells.length, '\r\n'.includes(text.at(-1)));
  return { header: header.cells, rows };
}
