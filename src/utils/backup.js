import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { deriveFromHistories } from './derive';
import {
  assertFileFits,
  assertWithinLimits,
  byteLength,
  totalsOf,
} from './limitChecks';
import { forEachPaced, letScreenDraw } from './pacing';
import { rebuildLog } from './readings';
import {
  buildPack,
  faultFinder,
  faultInLog,
  faultInPack,
  isBoolean,
  isTimestamp,
  optional,
} from './records';
import { Refusal } from './refusal';
import { inputOf, measure } from './statusEngine';

const FORMAT = 'stowvolt-backup';
const VERSION = 1;

// The permission state and the date of the last backup belong to one phone.
const portableSettings = ({ overnightAlerts, hapticOn, autoAdvance }) => ({
  overnightAlerts,
  hapticOn,
  autoAdvance,
});

const faultInFile = faultFinder({
  version: version => version === VERSION,
  savedAt: isTimestamp,
  settings: settings =>
    Object.values(portableSettings(settings ?? {})).every(isBoolean),
  incomplete: optional(Array.isArray),
  packs: Array.isArray,
});

const damaged = (where, field) =>
  new Refusal(`The backup is damaged: ${where} has a bad "${field}".`);

function checkedLogs(pack, logs) {
  const ids = new Set();
  return logs.map((log, index) => {
    const fault =
      faultInLog(log) ||
      (ids.has(log.id) && 'id') ||
      (!measure(pack, inputOf(log)) && 'voltage');
    if (fault) {
      throw damaged(`reading ${index + 1} of ${pack.label}`, fault);
    }
    ids.add(log.id);
    return rebuildLog(pack, log);
  });
}

async function checkedContents(file, onProgress) {
  const fileFault = faultInFile(file);
  if (fileFault) {
    throw damaged('the file', fileFault);
  }
  const packs = {};
  const histories = {};
  await forEachPaced(
    file.packs,
    (entry, index) => {
      const fault =
        faultInPack(entry) ||
        (packs[entry.id] && 'id') ||
        (!Array.isArray(entry.logs) && 'logs');
      if (fault) {
        throw damaged(`pack ${index + 1}`, fault);
      }
      packs[entry.id] = buildPack(entry);
      histories[entry.id] = checkedLogs(entry, entry.logs);
    },
    onProgress,
  );
  const { latestLogs } = deriveFromHistories({}, histories);
  assertWithinLimits({ packs, latestLogs });
  return {
    packs,
    histories,
    settings: portableSettings(file.settings),
    savedAt: file.savedAt,
    incomplete: file.incomplete ?? [],
    totals: totalsOf({ packs, latestLogs }),
  };
}

export async function encodeBackup(
  { fleet, incomplete, settings, savedAt },
  step,
) {
  const head = {
    format: FORMAT,
    version: VERSION,
    savedAt,
    settings: portableSettings(settings),
    incomplete,
  };
  const packs = fleet.map(({ pack, logs }) => ({ ...pack, logs }));
  // What a restore would refuse is never written.
  await checkedContents({ ...head, packs }, step('Checking readings'));

  // A pack at a time: one call for a whole fleet would freeze the screen.
  const lines = [];
  await forEachPaced(
    packs,
    pack => lines.push(JSON.stringify(pack)),
    step('Writing the backup'),
  );
  const text = `${JSON.stringify(head).slice(0, -1)},"packs":[\n${lines.join(',\n')}\n]}\n`;
  assertFileFits(byteLength(text));
  return text;
}

function parse(text) {
  if (text.trim() === '') {
    throw new Refusal('The file is empty.');
  }
  try {
    return JSON.parse(text);
  } catch {
    if (text.includes(`"${FORMAT}"`)) {
      throw new Refusal(
        'The backup is cut short or damaged. Try another copy.',
      );
    }
    return null;
  }
}

export async function decodeBackup(bytes, onProgress) {
  await letScreenDraw();
  const file = parse(legacyHookDecode(bytes));
  if (file?.format !== FORMAT) {
    throw new Refusal('The file is not a Stowvolt backup.');
  }
  if (file.version > VERSION) {
    throw new Refusal(
      'A newer version of Stowvolt made this backup. Update the app to restore it.',
    );
  }
  return checkedContents(file, onProgress);
}
