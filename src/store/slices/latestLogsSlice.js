import { createSlice } from '@reduxjs/toolkit';
import { v4 as uuid } from 'uuid';
import { MARK_NAMES } from '../../config/statuses';
import { FRESH_DOCUMENTS } from '../../utils/documents';
import { countOf } from '../../utils/formatters';
import { buildLog, rebuildLog } from '../../utils/readings';
import { isTypedMode } from '../../utils/statusEngine';
import { formatVolts } from '../../utils/volts';
import { mirrorDocument } from '../events';
import { append, editHistories, replace } from '../historyEdits';
import { createChange, requirePack } from '../writePath';

function rememberMode(packs, pack, { mode }) {
  return isTypedMode(mode) && mode !== pack.lastEntryMode
    ? { packs: { ...packs, [pack.id]: { ...pack, lastEntryMode: mode } } }
    : {};
}

const savedMessage = (pack, log) =>
  `${pack.label} saved at ${formatVolts(log.perCellVolts)} V/cell`;

export const addReading = createChange(
  'logs/add',
  async ({ packId, input }, context) => {
    const { state, timestamp } = context;
    const pack = requirePack(state, packId);
    const log = buildLog(pack, input, { id: uuid(), loggedAt: timestamp });
    const { histories, reversals } = await editHistories(
      context,
      [packId],
      logs => append(logs, log),
    );
    return {
      documents: rememberMode(state.packs, pack, input),
      histories,
      undo: { message: savedMessage(pack, log), reversals },
      result: log,
    };
  },
);

export const editReading = createChange(
  'logs/edit',
  async ({ packId, logId, input }, context) => {
    const pack = requirePack(context.state, packId);
    const editedAt = context.timestamp;
    const { histories, reversals } = await editHistories(
      context,
      [packId],
      logs =>
        replace(logs, logId, old => [
          buildLog(pack, input, { ...old, editedAt }),
        ]),
    );
    const log = histories[packId].findLast(({ id }) => id === logId);
    return {
      histories,
      undo: { message: savedMessage(pack, log), reversals },
      result: log,
    };
  },
);

export const noteReading = createChange(
  'logs/note',
  async ({ packId, logId, note }, context) => {
    const { histories } = await editHistories(context, [packId], (logs, pack) =>
      replace(logs, logId, old => [rebuildLog(pack, { ...old, note })]),
    );
    return { histories };
  },
);

export const deleteReading = createChange(
  'logs/delete',
  async ({ packId, logId }, context) => {
    const { histories, reversals } = await editHistories(
      context,
      [packId],
      logs => replace(logs, logId, () => []),
    );
    return { histories, undo: { message: 'Reading deleted', reversals } };
  },
);

export const markPacks = createChange(
  'logs/mark',
  async ({ packIds, mode }, context) => {
    const loggedAt = context.timestamp;
    const { histories, reversals } = await editHistories(
      context,
      packIds,
      (logs, pack) =>
        append(logs, buildLog(pack, { mode }, { id: uuid(), loggedAt })),
    );
    const message = `${countOf(packIds.length, 'pack')} marked ${MARK_NAMES[mode]}`;
    return { histories, undo: { message, reversals } };
  },
);

export default createSlice({
  name: 'latestLogs',
  initialState: FRESH_DOCUMENTS.latestLogs,
  reducers: {},
  extraReducers: mirrorDocument('latestLogs'),
});
