import { nextIndexWhere, replaceAt } from './collections';
import { byLabel } from './labels';
import { startEntry } from './voltageEntry';

/**
 * A log round has one stop for each pack. It moves on as soon as a save starts,
 * so that keys typed during the write go to the pack that they are meant for,
 * and comes back if the write fails. What is typed for each stop is kept apart,
 * in `entries`, so that a key does not redraw the strip of stops.
 *
 * @typedef {object} Stop
 * @property {'open' | 'skipped' | 'saving' | 'saved'} stage
 * @property {object} [log] the reading that this round saved for it
 * @property {string} [problem] why its last save failed
 */

export function startRound(packIds, { packs, latestLogs }) {
  const inOrder = packIds.map(id => packs[id]).sort(byLabel);
  return {
    index: 0,
    entries: inOrder.map(pack => startEntry(pack)),
    stops: inOrder.map(pack => ({
      pack,
      cellCheck: latestLogs[pack.id]?.cellCheck,
      stage: 'open',
    })),
  };
}

export const currentStop = ({ index, stops, entries }) => ({
  ...stops[index],
  entry: entries[index],
});

export const isOver = round =>
  round.stops.every(({ stage }) => stage === 'saved' || stage === 'skipped');

export const jumpTo = (round, index) => ({ ...round, index });

export const withEntry = (round, entry, index = round.index) => ({
  ...round,
  entries: replaceAt(round.entries, index, entry),
});

const updateStop = (round, index, fields) => ({
  ...round,
  stops: replaceAt(round.stops, index, { ...round.stops[index], ...fields }),
});

function leaveStop(round, stage) {
  const left = updateStop(round, round.index, { stage, problem: null });
  const next = nextIndexWhere(left.stops, left.index, s => s.stage === 'open');
  return next === -1 ? left : jumpTo(left, next);
}

export function skip(round) {
  const { pack, log } = currentStop(round);
  return leaveStop(
    withEntry(round, startEntry(pack, log)),
    log ? 'saved' : 'skipped',
  );
}

export const saveStarted = round => leaveStop(round, 'saving');

export function saveSucceeded(round, index, log) {
  const saved = updateStop(round, index, { stage: 'saved', log });
  return withEntry(saved, startEntry(round.stops[index].pack, log), index);
}

export function saveFailed(round, index, problem) {
  const failed = updateStop(round, index, { stage: 'open', problem });
  // When several writes fail in a row, the first is the one to go back to.
  return currentStop(round).problem ? failed : jumpTo(failed, index);
}
