import { groupBy, sum } from '../collections';

const likenessOf = log => `${Date.parse(log.loggedAt)} ${log.totalVolts}`;

// Each stored reading accounts for one row, so a file may hold two that are alike.
function withoutKnown(readings, logs) {
  const knownIds = new Set(logs.map(log => log.id));
  const idsInFile = new Set(readings.map(({ log }) => log.id));
  const unclaimed = groupBy(
    logs.filter(log => !idsInFile.has(log.id)),
    likenessOf,
  );
  const knownTimes = new Set();
  return readings.flatMap(reading => {
    const { log, time } = reading;
    if (knownIds.has(log.id) || unclaimed.get(likenessOf(log))?.pop()) {
      knownTimes.add(time);
      return [];
    }
    // A row added under a known one of the same time is the later of the two.
    return knownTimes.has(time) ? { ...reading, time: time + 1 } : reading;
  });
}

const trendOf = readings =>
  sum(
    readings
      .slice(1)
      .map(({ time }, index) => Math.sign(time - readings[index].time)),
  );

/** Whether a file lists its newest readings first, which orders those of one day. */
export const runsNewestFirst = readingsByPack =>
  sum(readingsByPack.map(trendOf)) < 0;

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
