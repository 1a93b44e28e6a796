import { createSelector } from '@reduxjs/toolkit';
import { TONES } from '../config/statuses';
import { adviceFor } from '../utils/advice';
import { groupBy } from '../utils/collections';
import { byLabel, labelKey } from '../utils/labels';
import { totalsOf } from '../utils/limitChecks';
import { planParallel } from '../utils/parallelGroups';

const selectPacks = state => state.packs;
const selectLatestLogs = state => state.latestLogs;
export const selectNow = state => state.runtime.now;

export const selectIsReady = state => state.runtime.faults?.length === 0;

export const selectAlertsInEffect = state =>
  state.entitlement.premium && state.settings.overnightAlerts;

// Sorted apart from status, so that a save does not collate labels again.
const selectPacksByLabel = createSelector(selectPacks, packs =>
  Object.values(packs).sort(byLabel),
);

const selectActivePacks = createSelector(selectPacksByLabel, packs =>
  packs.filter(pack => !pack.archived),
);

export const selectRetiredPacks = createSelector(selectPacksByLabel, packs =>
  packs.filter(pack => pack.archived),
);

export const selectToneGroups = createSelector(
  [selectActivePacks, selectLatestLogs],
  (packs, latestLogs) => {
    const byTone = groupBy(packs, pack => adviceFor(latestLogs[pack.id]).tone);
    return Object.keys(TONES).map(tone => ({
      tone,
      packs: byTone.get(tone) ?? [],
    }));
  },
);

export const selectTakenLabels = createSelector(
  selectPacks,
  packs => new Set(Object.values(packs).map(pack => labelKey(pack.label))),
);

export const selectTotals = createSelector(
  [selectPacks, selectLatestLogs],
  (packs, latestLogs) => totalsOf({ packs, latestLogs }),
);

export const selectParallelPlan = createSelector(
  [selectActivePacks, selectLatestLogs, selectNow],
  planParallel,
);
