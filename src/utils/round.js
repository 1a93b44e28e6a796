import { nextIndexWhere, replaceAt } from './collections';
import { centivoltsOf } from './keypad';
import { byLabel } from './labels';
import { startEntry } from './voltageEntry';
import { formatCentivolts } from './volts';

/**
 * A log round has one stop for each pack. It moves on as soon as a save starts,
 * so that keys typed during the write go to the pack that they are meant for,
 * and comes back if the write fails. What is typed for each stop is kept apart,
 * in `entries`, so that a key does not redraw the strip of stops.
 *
 * @typedef {object} Stop
 * @property {'open' | 'unsaved' | 'skipped' | 'saving' | 'saved'} stage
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
      isNew: !latestLogs[pack.id],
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

export const withEntry = (round, entry, index = round.index) => ({
  ...round,
  entries: replaceAt(round.entries, index, entry),
});

const updateStop = (round, index, fields) => ({
  ...round,
  stops: replaceAt(round.stops, index, { ...round.stops[index], ...fields }),
});

const holdsTyping = ({ stage, entry }) =>
  stage !== 'saving' && entry.text !== '' && !entry.prefilled;

export const hasUnsavedEntry = round =>
  holdsTyping(currentStop(round)) ||
  round.stops.some(({ stage }) => stage === 'unsaved');

/** A stop left with something typed comes round again, even one that was saved. */
export function jumpTo(round, index) {
  const left = holdsTyping(currentStop(round))
    ? updateStop(round, round.index, { stage: 'unsaved' })
    : round;
  return { ...left, index };
}

/** Packs never logged have no mode of their own yet, and follow the pilot's choice. */
export const withMode = (round, mode) => ({
  ...round,
  entries: round.entries.map((entry, at) =>
    at === round.index || (round.stops[at].isNew && entry.text === '')
      ? { ...entry, mode }
      : entry,
  ),
});

const isWaiting = ({ stage }) => stage === 'open' || stage === 'unsaved';

function leaveStop(round, stage) {
  const left = updateStop(round, round.index, { stage, problem: null });
  const next = nextIndexWhere(left.stops, left.index, isWaiting);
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
  // With both decimals filled in, it ignores digits meant for the next pack.
  const entry = round.entries[index];
  const text = formatCentivolts(centivoltsOf(entry.text));
  const failed = updateStop(
    withEntry(round, { ...entry, text }, index),
    index,
    { stage: 'unsaved', problem },
  );
  // When several writes fail in a row, the first is the one to go back to.
  return currentStop(round).problem ? failed : jumpTo(failed, index);
}
