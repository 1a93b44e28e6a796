import { v4 as uuid } from 'uuid';
import { buildLog } from '../../src/utils/readings';
import { buildPack } from '../../src/utils/records';

export const HOUR = 3_600_000;
export const START = Date.parse('2027-01-08T18:00:00Z');

export const hoursIn = hours => new Date(START + hours * HOUR).toISOString();

export const total = centivolts => ({ mode: 'TOTAL', centivolts });
export const perCell = centivolts => ({ mode: 'PER_CELL', centivolts });
export const cellCheck = (...cells) => ({ mode: 'CELLS', cells });

export const packOf = fields =>
  buildPack({
    id: uuid(),
    label: 'R6-01',
    chemistry: 'LIPO',
    cellCount: 6,
    createdAt: hoursIn(0),
    ...fields,
  });

export const logOf = (pack, input, hours = 0) =>
  buildLog(pack, input, { id: uuid(), loggedAt: hoursIn(hours) });
