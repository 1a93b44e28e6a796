import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../config/limits';
import { groupBy } from '../collections';
import { labelKey } from '../labels';
import { buildPack, isId, isSameKind } from '../records';
import { Refusal } from '../refusal';
import { isTypedMode } from '../statusEngine';
import { fieldReader, hasReading } from './columns';
import { readTimestamp } from './dates';
import { cellCountQuestion, chemistryQuestion } from './questions';
import {
  cellCountWithin,
  checkedLength,
  readCapacity,
  readCellCount,
  readChemistry,
  readYesOrNo,
} from './values';

const between = ({ min, max }) => `from ${min} to ${max}`;

/** What one row says about its pack. A field that it leaves empty is undefined. */
export function readPackFields(row, columns) {
  const read = fieldReader(row, columns);
  const text = field => columns.textOf(row, field);
  if (text('label') === '') {
    throw new Refusal('The row has no label');
  }
  const note =
    text('packNote') || (hasReading(row, columns) ? '' : text('note'));
  return {
    id: isId(text('packId')) ? text('packId') : undefined,
    label: checkedLength('label', text('label'), LIMITS.labelLength),
    key: labelKey(text('label')),
    chemistry: read(
      'chemistry',
      readChemistry,
      'not supported: use LiPo, LiHV or Li-ion',
    ),
    cellCount:
      read(
        'cellCount',
        readCellCount,
        `not a cell count ${between(LIMITS.cellCount)}`,
      ) ?? cellCountWithin(text('chemistry')),
    capacityMah: read(
      'capacityMah',
      readCapacity,
      `not a capacity ${between(LIMITS.capacityMah)} mAh`,
    ),
    note: checkedLength('note', note, LIMITS.noteLength) || undefined,
    archived: read('archived', readYesOrNo, 'not yes or no'),
    lastEntryMode: [text('lastEntryMode')].find(isTypedMode),
    createdAt: readTimestamp(text('createdAt')),
    updatedAt: readTimestamp(text('updatedAt')),
  };
}

const KIND_QUESTIONS = {
  chemistry: chemistryQuestion,
  cellCount: cellCountQuestion,
};

// Namesakes that differ in either field are not one pack, and lend each other nothing.
function agreedKind(records) {
  const [chemistries, cellCounts] = ['chemistry', 'cellCount'].map(field =>
    [...new Set(records.map(record => record[field]))].filter(Boolean),
  );
  return chemistries.length > 1 || cellCounts.length > 1
    ? {}
    : { chemistry: chemistries[0], cellCount: cellCounts[0] };
}

/**
 * Fills in a missing chemistry or cell count where the file and the app agree on
 * one for that label, and asks for the rest.
 */
export function completeKinds(allFields, packs, ask) {
  const active = Object.values(packs).filter(pack => !pack.archived);
  const inApp = groupBy(active, pack => labelKey(pack.label));
  const inFile = groupBy(allFields, fields => fields.key);
  for (const [field, questionFor] of Object.entries(KIND_QUESTIONS)) {
    const unknown = [];
    for (const [key, namesakes] of inFile) {
      const lacking = namesakes.filter(fields => !fields[field]);
      const value = agreedKind([...namesakes, ...(inApp.get(key) ?? [])])[
        field
      ];
      lacking.forEach(fields => (fields[field] = value));
      if (lacking.length > 0 && !value) {
        unknown.push(lacking);
      }
    }
    if (unknown.length > 0) {
      const answer = ask(questionFor(unknown.map(([fields]) => fields.label)));
      unknown.flat().forEach(fields => (fields[field] = answer));
    }
  }
}

/** Makes the function that gives a row's pack: one in the app, or a new one. */
export function packMatcher(allFields, packs, timestamp) {
  const byLabel = groupBy(Object.values(packs), pack => labelKey(pack.label));
  const matched = new Map();
  // Two packs that the file tells apart by id must not both join one pack.
  const claimedIds = new Set(allFields.map(fields => fields.id));

  function findInApp(fields) {
    if (packs[fields.id]) {
      return packs[fields.id];
    }
    const alike = (byLabel.get(fields.key) ?? []).filter(
      pack =>
        isSameKind(pack, fields) && !(fields.id && claimedIds.has(pack.id)),
    );
    const active = alike.filter(pack => !pack.archived);
    const [pack, other] = active.length > 0 ? active : alike;
    if (other) {
      throw new Refusal(
        `More than one of your packs is labelled ${fields.label}. Rename one first`,
      );
    }
    if (fields.id) {
      claimedIds.add(pack?.id);
    }
    return pack;
  }

  return fields => {
    const { id, key, chemistry, cellCount, createdAt = timestamp } = fields;
    const kindKey = `${chemistry} ${cellCount} ${key}`;
    if (!matched.has(id ?? kindKey)) {
      const found =
        findInApp(fields) ??
        buildPack({ ...fields, id: id ?? uuid(), createdAt });
      // Rows added to an export by hand have the label but not the id.
      matched
        .set(id ?? kindKey, found)
        .set(kindKey, matched.get(kindKey) ?? found);
    }
    const pack = matched.get(id ?? kindKey);
    if (!packs[pack.id]) {
      pack.capacityMah ??= fields.capacityMah ?? null;
      pack.note ??= fields.note ?? null;
    }
    return pack;
  };
}

/** Makes the check that a list does not name a pack twice: the two would become one. */
export function repeatGuard() {
  const lineByPack = new Map();
  return (pack, { line }) => {
    if (lineByPack.has(pack)) {
      throw new Refusal(
        `${pack.label} is already on line ${lineByPack.get(pack)}. If this is another pack, give it its own label`,
      );
    }
    lineByPack.set(pack, line);
  };
}
