import { groupBy } from '../collections';

const likenessOf = log => `${Date.parse(log.loggedAt)} ${log.totalVolts}`;

// Each stored reading accounts for one row, so a file may hold two that are alike.
function withoutKnown(readings, logs) {
  const knownIds = new Set(logs.map(log => log.id));
  const idsInFile = new Set(readings.map(({ log }) => log.id));
  const unclaimed = groupBy(
    logs.filter(log => !idsInFile.has(log.id)),
    likenessOf,
  );
  return readings.filter(({ log }) => {
    const isKnown =
      knownIds.has(log.id) || unclaimed.get(likenessOf(log))?.pop();
    knownIds.add(log.id);
    return !isKnown;
  });
}

/** Whether a file lists its newest readings first, which orders those of one day. */
export function runsNewestFirst(times) {
  const trend = times.reduce(
    (total, time, index) =>
      total + Math.sign(time - (times[index - 1] ?? time)),
    0,
  );
  return trend < 0;
}

/**
 * A pack's list with a file's new readings put in by time.
 * @param {{log, time, number}[]} readings as the file has them, oldest first
 */
export function mergeReadings(logs, readings) {
  const fresh = withoutKnown(readings, logs);
  // An export's own order outranks its times, which follow a clock set back.
  if (logs.length === 0 && fresh.every(({ number }) => number > 0)) {
    return fresh.sort((a, b) => a.number - b.number).map(({ log }) => log);
  }

  fresh.sort((a, b) => a.time - b.time);
  const merged = [];
  let next = 0;
  for (const log of logs) {
    const time = Date.parse(log.loggedAt);
    while (fresh[next]?.time <= time) {
      merged.push(fresh[next++].log);
    }
    merged.push(log);
  }
  return merged.concat(fresh.slice(next).map(({ log }) => log));
}
