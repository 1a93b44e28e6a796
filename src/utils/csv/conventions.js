import { CHEMISTRIES } from '../../config/chemistries';
import { ENTRY_MODE } from '../../config/statuses';
import { forEachPaced } from '../pacing';
import { measure } from '../statusEngine';
import { hasReading } from './columns';
import { orderShownBy } from './dates';
import {
  dateOrderQuestion,
  nominalQuestion,
  NONE,
  undatedQuestion,
  voltsModeQuestion,
} from './questions';
import { readCentivolts } from './values';

const { TOTAL } = ENTRY_MODE;

const isNominal = ({ chemistry, cellCount }, centivolts) =>
  CHEMISTRIES[chemistry].nominals.includes(centivolts / cellCount);

/** What the rows show between them. It notes on each entry the last date above it. */
async function survey(entries, columns, onProgress) {
  const found = {
    exampleByOrder: new Map(),
    undated: [],
    allTotals: true,
    allNominal: null,
  };
  let dateAbove;
  await forEachPaced(
    entries,
    entry => {
      const { row, fields } = entry;
      const date = columns.textOf(row, 'date');
      entry.dateAbove = dateAbove = date || dateAbove;
      if (!hasReading(row, columns)) {
        return;
      }
      const centivolts = readCentivolts(columns.textOf(row, 'volts'));
      found.exampleByOrder.set(orderShownBy(date), date);
      found.allTotals &&=
        centivolts === null ||
        measure(fields, { mode: TOTAL, centivolts }) !== null;
      found.allNominal =
        (found.allNominal ?? true) && isNominal(fields, centivolts);
      if (date === '') {
        found.undated.push(entry);
      }
    },
    onProgress,
  );
  return found;
}

function settleDateOrder(exampleByOrder, ask) {
  const shown = [...exampleByOrder.keys()].filter(
    order => order && order !== 'either',
  );
  const example = exampleByOrder.get('either') ?? exampleByOrder.get(shown[0]);
  return example && shown.length !== 1
    ? ask(dateOrderQuestion(example))
    : shown[0];
}

/** How to read the file's dates and voltages, asking what its rows do not show. */
export async function settleConventions(
  entries,
  columns,
  { now, ask, onProgress },
) {
  const { exampleByOrder, undated, allTotals, allNominal } = await survey(
    entries,
    columns,
    onProgress,
  );
  if (allNominal && !ask(nominalQuestion)) {
    return { measured: false };
  }
  return {
    measured: true,
    dateOrder: settleDateOrder(exampleByOrder, ask),
    voltsMode: allTotals
      ? TOTAL
      : ask(voltsModeQuestion(columns.titleOf('volts'))),
    undatedDay:
      undated.length > 0
        ? ask(
            undatedQuestion(
              now,
              undated.every(entry => entry.dateAbove),
            ),
          )
        : NONE,
  };
}
