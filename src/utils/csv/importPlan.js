import { groupBy, keyById, sum } from '../collections';
import { deriveFromHistories } from '../derive';
import { assertWithinLimits } from '../limitChecks';
import { forEachPaced } from '../pacing';
import { isRefusal, Refusal } from '../refusal';
import { toTimestamp } from '../time';
import { settleColumns } from './columns';
import { settleConventions } from './conventions';
import { mergeReadings, runsNewestFirst } from './mergeReadings';
import {
  completeKinds,
  packMatcher,
  readPackFields,
  repeatGuard,
} from './packRows';
import { readingReader } from './readingRows';

/** Maps entries, and lists those that are refused in place of their results. */
async function readEach(entries, read, refused, onProgress) {
  const results = [];
  await forEachPaced(
    entries,
    entry => {
      try {
        results.push(read(entry));
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
        refused.push({ line: entry.row.line, cause: error.message });
      }
    },
    onProgress,
  );
  return results;
}

/** Each row's pack and reading, or null while a question is open. */
async function readRows(table, { ask, isSettled }, { packs, now, step }) {
  const columns = settleColumns(table, ask);
  if (!columns) {
    return null;
  }

  const refused = [];
  const entries = await readEach(
    table.rows.map(row => ({ row })),
    ({ row }) => {
      if (row.fault) {
        throw new Refusal(row.fault);
      }
      return { row, fields: readPackFields(row, columns) };
    },
    refused,
    step('Checking packs'),
  );
  const allFields = entries.map(entry => entry.fields);
  completeKinds(allFields, packs, ask);
  // Whether a value is a valid total depends on the cell count.
  const conventions =
    isSettled() &&
    (await settleConventions(entries, columns, {
      now,
      ask,
      onProgress: step('Checking dates'),
    }));
  if (!isSettled()) {
    return null;
  }

  const packFor = packMatcher(allFields, packs, toTimestamp(now));
  const readReading = readingReader(entries, columns, conventions, now);
  const listOnce = repeatGuard();
  const accepted = await readEach(
    entries,
    entry => {
      const pack = packFor(entry.fields);
      const reading = readReading(entry, pack);
      if (!reading) {
        listOnce(pack, entry.row);
      }
      return { pack, reading };
    },
    refused,
    step('Checking readings'),
  );
  refused.sort((a, b) => a.line - b.line);
  return { accepted, refused, unused: columns.unused };
}

async function mergeIntoFleet(accepted, { packs, readHistory, step }) {
  const readingsOf = rows => rows.map(row => row.reading).filter(Boolean);
  const byPack = groupBy(accepted, row => row.pack);
  const newestFirst = runsNewestFirst([...byPack.values()].map(readingsOf));
  const histories = {};
  const additions = [];
  await forEachPaced(
    [...byPack],
    async ([pack, rows]) => {
      const isNew = !packs[pack.id];
      const readings = readingsOf(newestFirst ? rows.reverse() : rows);
      const logs =
        isNew || readings.length === 0 ? [] : await readHistory(pack);
      const merged = mergeReadings(logs, readings);
      const added = merged.length - logs.length;
      if (added > 0) {
        histories[pack.id] = merged;
      }
      additions.push({
        pack,
        isNew,
        added,
        known: readings.length - added,
        keepsLatest: merged.at(-1) === logs.at(-1),
      });
    },
    step('Comparing with your packs'),
  );
  return { histories, additions };
}

/**
 * What importing a table would do. Until every one of its `questions` has an
 * answer, the plan holds nothing else.
 */
export async function planImport(table, answers, fleet) {
  const questions = [];
  const interview = {
    ask(question) {
      questions.push(question);
      return answers[question.id];
    },
    isSettled: () => questions.every(({ id }) => answers[id] !== undefined),
  };
  const read = await readRows(table, interview, fleet);
  if (!read) {
    return { questions };
  }

  const { histories, additions } = await mergeIntoFleet(read.accepted, fleet);
  const newPacks = additions.filter(a => a.isNew).map(a => a.pack);
  const packs = { ...fleet.packs, ...keyById(newPacks) };
  const { latestLogs } = deriveFromHistories(fleet, histories);
  assertWithinLimits({ packs, latestLogs });
  return {
    questions,
    packs,
    histories,
    additions: additions.filter(({ isNew, added }) => isNew || added > 0),
    totals: {
      packs: newPacks.length,
      readings: sum(additions.map(a => a.added)),
    },
    alreadyKnown: sum(additions.map(a => a.known)),
    refused: read.refused,
    unused: read.unused,
  };
}
