import { createAsyncThunk } from '@reduxjs/toolkit';
import {
  assertReachable,
  emptyHistories,
  FRESH_DOCUMENTS,
} from '../utils/documents';
import { forEachPaced } from '../utils/pacing';
import { formatForFileName, toTimestamp } from '../utils/time';
import { changeSettings } from './slices/settingsSlice';
import { createChange } from './writePath';

// Every thunk here takes `step(name)`, which shows that a part of the work has
// begun and returns the function to report that part's progress to. The file
// formats are imported on use, so that launch loads none of their libraries.

/** Every pack with its readings, as they stood at one moment. */
const readFleet =
  step =>
  (_, getState, { storage, writeQueue }) =>
    writeQueue(async () => {
      const { packs, latestLogs } = getState();
      const fleet = [];
      const incomplete = [];
      await forEachPaced(
        Object.values(packs),
        async pack => {
          const { data, fault } = await storage.tryReadHistory(pack);
          assertReachable(fault);
          // One damaged history must not keep the others from being saved.
          const latest = latestLogs[pack.id];
          fleet.push({ pack, logs: data ?? (latest ? [latest.log] : []) });
          if (fault) {
            incomplete.push(pack.label);
          }
        },
        step('Reading packs'),
      );
      return { fleet, incomplete };
    });

export const saveBackup = createAsyncThunk(
  'transfers/saveBackup',
  async ({ step }, { dispatch, getState, extra: { files, clock } }) => {
    const { encodeBackup } = await import('../utils/backup');
    const { fleet, incomplete } = await dispatch(readFleet(step));
    const savedAt = toTimestamp(clock.now());
    const contents = {
      fleet,
      incomplete,
      settings: getState().settings,
      savedAt,
    };
    const saved = await files.save({
      name: `stowvolt-backup-${formatForFileName(savedAt)}.json`,
      mimeType: 'application/json',
      text: await encodeBackup(contents, step),
    });
    if (saved) {
      // The file is safe even if this note of its date cannot be written.
      await dispatch(changeSettings({ lastBackupAt: savedAt }));
    }
    return saved && { ...saved, incomplete };
  },
);

export const openBackup = createAsyncThunk(
  'transfers/openBackup',
  async ({ step }, { extra: { files } }) => {
    const file = await files.open();
    const { decodeBackup } = await import('../utils/backup');
    return file && decodeBackup(file.bytes, step('Checking the backup'));
  },
);

export const restoreBackup = createChange(
  'transfers/restoreBackup',
  async ({ backup, step }, { storage, timestamp }) => {
    // From disk, since after a failed launch the store does not know of Premium.
    const { documents, faults } = await storage.readLaunchDocuments();
    faults.forEach(({ fault }) => assertReachable(fault));
    const { settings, entitlement } = { ...FRESH_DOCUMENTS, ...documents };
    const oldPackIds = await storage.listPackIdsWithHistory();
    return {
      documents: {
        ...FRESH_DOCUMENTS,
        packs: backup.packs,
        entitlement,
        settings: {
          ...settings,
          ...backup.settings,
          overnightAlerts:
            settings.overnightAlerts || backup.settings.overnightAlerts,
          lastBackupAt: settings.lastBackupAt ?? backup.savedAt,
        },
      },
      histories: {
        ...emptyHistories(oldPackIds),
        ...backup.histories,
      },
      setAsideAt: timestamp,
      onProgress: step('Restoring'),
    };
  },
);

export const exportCsv = createAsyncThunk(
  'transfers/exportCsv',
  async ({ step }, { dispatch, extra: { files, clock } }) => {
    const { encodeCsv } = await import('../utils/csv/encodeCsv');
    const { fleet, incomplete } = await dispatch(readFleet(step));
    const saved = await files.save({
      name: `stowvolt-${formatForFileName(clock.now())}.csv`,
      mimeType: 'text/csv',
      text: await encodeCsv(fleet, step('Writing the spreadsheet')),
    });
    return saved && { ...saved, incomplete };
  },
);

export const openCsv = createAsyncThunk(
  'transfers/openCsv',
  async ({ step }, { extra: { files } }) => {
    const file = await files.open();
    const { readTable } = await import('../utils/csv/table');
    return (
      file && {
        name: file.name,
        table: await readTable(file.bytes, step('Reading the file')),
      }
    );
  },
);

async function planCsv({ table, answers, step }, { state, storage, now }) {
  const { planImport } = await import('../utils/csv/importPlan');
  const { packs, latestLogs } = state;
  const { readHistory } = storage;
  return planImport(table, answers, {
    packs,
    latestLogs,
    readHistory,
    now,
    step,
  });
}

export const previewCsv = createAsyncThunk(
  'transfers/previewCsv',
  (request, { getState, extra: { storage, clock } }) =>
    planCsv(request, { state: getState(), storage, now: clock.now() }),
);

// Plans again inside the queue, so that what it writes never rests on old data.
export const importCsv = createChange(
  'transfers/importCsv',
  async (request, context) => {
    const { packs, histories, totals } = await planCsv(request, context);
    return {
      documents: { packs },
      histories,
      onProgress: request.step('Importing'),
      result: totals,
    };
  },
);
