import { Refusal } from '../utils/refusal';
import { requirePack } from './writePath';

/**
 * An edit to a pack's list of readings. Swapping its two lists reverses it.
 * @typedef {{index: number, removed: object[], added: object[]}} Splice
 */

export const append = (logs, log) => ({
  index: logs.length,
  removed: [],
  added: [log],
});

export function replace(logs, logId, replacementsOf) {
  const index = logs.findLastIndex(log => log.id === logId);
  if (index === -1) {
    throw new Refusal('This reading has been deleted.');
  }
  return { index, removed: [logs[index]], added: replacementsOf(logs[index]) };
}

/**
 * The packs' new histories, and for each pack what it takes to put it back.
 * @param {(logs, pack) => Splice} spliceOf
 */
export async function editHistories({ state, storage }, packIds, spliceOf) {
  const histories = {};
  const reversals = {};
  for (const packId of packIds) {
    const pack = requirePack(state, packId);
    const logs = await storage.readHistory(pack);
    const { index, removed, added } = spliceOf(logs, pack);
    logs.splice(index, removed.length, ...added);
    histories[packId] = logs;
    reversals[packId] = {
      splice: { index, removed: added, added: removed },
      pack,
      timer: state.timers[packId],
    };
  }
  return { histories, reversals };
}
