import { nextIndexWhere } from './collections';
import { byLabel } from './labels';
import { startEntry } from './voltageEntry';

/**
 * A log round has one stop for each pack. It moves on as soon as a save starts,
 * so that keys typed during the write go to the pack that they are meant for,
 * and comes back if the write fails.
 *
 * @typedef {object} Stop
 * @property {'open' | 'skipped' | 'saving' | 'saved'} stage
 * @property {object} entry what is typed for this pack
 * @property {object} [log] the reading that this round saved for it
 * @property {string} [problem] why its last save failed
 */

export const startRound = (packIds, { packs, latestLogs }) => ({
  index: 0,
  stops: packIds
    .map(id => packs[id])
    .sort(byLabel)
    .map(pack => ({
      pack,
      cellCheck: latestLogs[pack.id]?.cellCheck,
      stage: 'open',
      entry: startEntry(pack),
    })),
});

export const currentStop = round => round.stops[round.index];

export const isOver = round =>
  round.stops.every(({ stage }) => stage === 'saved' || stage === 'skipped');

const updateStop = (round, index, fields) => ({
  ...round,
  stops: round.stops.map((stop, at) =>
    at === index ? { ...stop, ...fields } : stop,
  ),
});

function leaveStop(round, fields) {
  const left = updateStop(round, round.index, { ...fields, problem: null });
  const next = nextIndexWhere(left.stops, left.index, s => s.stage === 'open');
  return next === -1 ? left : { ...left, index: next };
}

export const withEntry = (round, entry) =>
  updateStop(round, round.index, { entry });

export const jumpTo = (round, index) => ({ ...round, index });

export function skip(round) {
  const { pack, log } = currentStop(round);
  const stage = log ? 'saved' : 'skipped';
  return leaveStop(round, { stage, entry: startEntry(pack, log) });
}

export const saveStarted = round => leaveStop(round, { stage: 'saving' });

export function saveSucceeded(round, index, log) {
  const entry = startEntry(round.stops[index].pack, log);
  return updateStop(round, index, { stage: 'saved', log, entry });
}

export function saveFailed(round, index, problem) {
  const failed = updateStop(round, index, { stage: 'open', problem });
  // When several writes fail in a row, the first is the one to go back to.
  return currentStop(round).problem ? failed : jumpTo(failed, index);
}
