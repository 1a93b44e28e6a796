import { CHEMISTRIES } from '../config/chemistries';
import { LIMITS } from '../config/limits';
import { ENTRY_MODE, STATUS } from '../config/statuses';
import { isWithin } from './collections';
import { isTypedMode } from './statusEngine';

// Plain checks rather than yup, which is hundreds of times slower on Hermes,
// and these run over every reading of a history or a backup.

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const UTC_TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;

const isString = value => typeof value === 'string';
export const isBoolean = value => typeof value === 'boolean';
export const isId = value => isString(value) && UUID.test(value);
export const isTimestamp = value =>
  isString(value) && UTC_TIMESTAMP.test(value) && !isNaN(Date.parse(value));
export const isKeyOf = table => value => Object.hasOwn(table, value);
export const optional = check => value =>
  value === undefined || value === null || check(value);

const isTextUpTo = length => value => isString(value) && value.length <= length;
const isWholeIn = range => value =>
  Number.isInteger(value) && isWithin(value, range);

/** Makes a function that names a record's first faulty field, if it has one. */
export function faultFinder(checks) {
  const fields = Object.keys(checks);
  return record =>
    fields.find(field => !checks[field](record?.[field], record));
}

export const faultInPack = faultFinder({
  id: isId,
  label: label => isTextUpTo(LIMITS.labelLength)(label) && label.trim() !== '',
  chemistry: isKeyOf(CHEMISTRIES),
  cellCount: isWholeIn(LIMITS.cellCount),
  capacityMah: optional(isWholeIn(LIMITS.capacityMah)),
  note: optional(isTextUpTo(LIMITS.noteLength)),
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  lastEntryMode: isTypedMode,
  archived: isBoolean,
});

export const faultInLog = faultFinder({
  id: isId,
  packId: isString,
  totalVolts: Number.isFinite,
  perCellVolts: Number.isFinite,
  status: isKeyOf(STATUS),
  entryMode: isKeyOf(ENTRY_MODE),
  cellVolts: (cells, log) =>
    log.entryMode === ENTRY_MODE.CELLS
      ? Array.isArray(cells) && cells.every(Number.isFinite)
      : cells === undefined,
  loggedAt: isTimestamp,
  editedAt: optional(isTimestamp),
  note: optional(isTextUpTo(LIMITS.noteLength)),
});

/** A pack as it is stored, with defaults for what a new one lacks. */
export const buildPack = fields => ({
  id: fields.id,
  label: fields.label,
  chemistry: fields.chemistry,
  cellCount: fields.cellCount,
  capacityMah: fields.capacityMah ?? null,
  note: fields.note || null,
  createdAt: fields.createdAt,
  updatedAt: fields.updatedAt ?? fields.createdAt,
  lastEntryMode: fields.lastEntryMode ?? ENTRY_MODE.TOTAL,
  archived: fields.archived ?? false,
});

export const isSameKind = (a, b) =>
  a.chemistry === b.chemistry && a.cellCount === b.cellCount;
