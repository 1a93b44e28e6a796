import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { LIMITS } from '../config/limits';
import {
  assertReachable,
  decodeDocument,
  encodeDocument,
  FAULTS,
  FRESH_DOCUMENTS,
} from '../utils/documents';
import { formatMegabytes } from '../utils/formatters';
import { byteLength } from '../utils/limitChecks';
import { forEachPaced } from '../utils/pacing';
import { Refusal } from '../utils/refusal';

const LAUNCH_KEYS = Object.keys(FRESH_DOCUMENTS);
const HISTORY = 'logs:';
const SET_ASIDE = 'unreadable:';

const kindOf = key => (key.startsWith(HISTORY) ? 'logs' : key);

function encodeWithinLimit(data, describeExcess) {
  const text = encodeDocument(data);
  if (byteLength(text) > LIMITS.storedValueBytes) {
    throw new Refusal(describeExcess(formatMegabytes(LIMITS.storedValueBytes)));
  }
  return text;
}

async function encodeChange({ documents, histories, labelOf, onProgress }) {
  const entries = {};
  for (const [key, data] of Object.entries(documents)) {
    entries[key] = encodeWithinLimit(
      data,
      limit =>
        `The list of packs would pass ${limit}. Delete some packs first.`,
    );
  }
  await forEachPaced(
    Object.entries(histories),
    ([packId, logs]) => {
      entries[HISTORY + packId] = encodeWithinLimit(
        logs,
        limit =>
          `The readings of ${labelOf(packId)} would pass ${limit}. Retire it and add it anew.`,
      );
    },
    onProgress,
  );
  return entries;
}

export const openDatabase = () => createAsyncStorage('stowvolt');

export function createStorageService(database) {
  /** @returns {Promise<{data: unknown} | {fault: string, text?: string}>} */
  async function read(key, whenMissing) {
    let text;
    try {
      text = await database.getItem(key);
    } catch {
      return { fault: FAULTS.unreachable };
    }
    return text === null
      ? { data: whenMissing }
      : { ...decodeDocument(kindOf(key), text), text };
  }

  const tryReadHistory = pack => read(HISTORY + pack.id, []);

  const keysUnder = async prefix =>
    (await database.getAllKeys()).filter(key => key.startsWith(prefix));

  async function copiesOfUnreadable(keys, timestamp) {
    const copies = {};
    for (const key of keys) {
      const { text, fault } = await read(key);
      assertReachable(fault);
      if (fault) {
        copies[`${SET_ASIDE}${timestamp}:${key}`] = text;
      }
    }
    return copies;
  }

  return {
    /** The documents that could be read, and the fault of each that could not. */
    async readLaunchDocuments() {
      const results = await Promise.all(
        LAUNCH_KEYS.map(key => read(key, FRESH_DOCUMENTS[key])),
      );
      const documents = {};
      const faults = [];
      results.forEach(({ data, fault }, index) => {
        const key = LAUNCH_KEYS[index];
        if (fault) {
          faults.push({ key, fault });
        } else {
          documents[key] = data;
        }
      });
      return { documents, faults };
    },

    tryReadHistory,

    async readHistory(pack) {
      const { data, fault } = await tryReadHistory(pack);
      if (fault) {
        throw new Refusal(`Can't read the history of ${pack.label}: ${fault}.`);
      }
      return data;
    },

    listPackIdsWithHistory: async () =>
      (await keysUnder(HISTORY)).map(key => key.slice(HISTORY.length)),

    /**
     * Writes all of a change or none of it.
     * @param {string} [change.setAsideAt] for a change that replaces documents
     *   without having read them: unreadable ones move to side keys of this time
     * @param {boolean} [change.clearSetAside] drops what was set aside before
     */
    async write(change) {
      const { histories, setAsideAt, clearSetAside } = change;
      const entries = await encodeChange(change);
      const emptied = Object.keys(histories)
        .filter(packId => histories[packId].length === 0)
        .map(packId => HISTORY + packId);
      if (setAsideAt) {
        const keys = Object.keys(entries);
        Object.assign(entries, await copiesOfUnreadable(keys, setAsideAt));
      }
      try {
        for (const key of clearSetAside ? await keysUnder(SET_ASIDE) : []) {
          entries[key] = '';
          emptied.push(key);
        }
        await database.setMany(entries);
      } catch (cause) {
        throw new Refusal("Couldn't save — try again", { cause });
      }
      if (emptied.length > 0) {
        // Only tidying: these keys hold nothing any more.
        await Promise.allSettled([database.removeMany(emptied)]);
      }
    },
  };
}
