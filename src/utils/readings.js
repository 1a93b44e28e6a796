import { VALID_CELL } from '../config/chemistries';
import { countOf, describeKind } from './formatters';
import { Refusal } from './refusal';
import { inputOf, measure, OUT_OF_RANGE } from './statusEngine';
import { formatRange } from './volts';

/** A reading as it is stored. Its voltages and status come from the input. */
export function buildLog(pack, input, { id, loggedAt, editedAt, note }) {
  const reading = measure(pack, input);
  if (!reading) {
    throw new Refusal(OUT_OF_RANGE);
  }
  return {
    id,
    packId: pack.id,
    ...reading,
    loggedAt,
    ...(editedAt && { editedAt }),
    ...(note && { note }),
  };
}

export const rebuildLog = (pack, log) => buildLog(pack, inputOf(log), log);

/** Every reading again, for a pack whose chemistry or cell count changed. */
export function recomputeLogs(pack, logs) {
  const check = logs.find(log => log.cellVolts);
  if (check && check.cellVolts.length !== pack.cellCount) {
    throw new Refusal(
      `This pack has a check of ${countOf(check.cellVolts.length, 'cell')}, so its cell count can't change.`,
    );
  }
  const misfits = logs.filter(log => !measure(pack, inputOf(log)));
  if (misfits.length > 0) {
    throw new Refusal(
      `As ${describeKind(pack)}, ${countOf(misfits.length, 'reading')} would fall outside ${formatRange(VALID_CELL.min, VALID_CELL.max)} V per cell. Nothing was changed.`,
    );
  }
  return logs.map(log => rebuildLog(pack, log));
}
