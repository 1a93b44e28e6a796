import { PERMISSION } from '../config/premium';
import {
  faultFinder,
  faultInLog,
  faultInPack,
  isBoolean,
  isId,
  isKeyOf,
  isTimestamp,
  optional,
} from './records';
import { Refusal } from './refusal';

const VERSION = 1;

/** What launch reads, as it is on a fresh install. */
export const FRESH_DOCUMENTS = {
  packs: {},
  latestLogs: {},
  timers: {},
  settings: {
    overnightAlerts: true,
    notificationPermission: PERMISSION.UNKNOWN,
    hapticOn: true,
    autoAdvance: false,
    lastBackupAt: null,
  },
  entitlement: {
    premium: false,
    productId: null,
    purchaseToken: null,
    verifiedAt: null,
  },
};

export const emptyHistories = packIds =>
  Object.fromEntries(packIds.map(packId => [packId, []]));

export const FAULTS = {
  unreachable: "the phone's storage did not answer",
  damaged: 'the data is damaged',
  newer: 'a newer version of Stowvolt saved the data, so update the app',
};

/** A document that did not answer may be whole, so nothing goes ahead without it. */
export function assertReachable(fault) {
  if (fault === FAULTS.unreachable) {
    throw new Refusal(`Nothing was changed: ${fault}. Try again.`);
  }
}

const faultInCellCheck = faultFinder({
  lowestCell: Number.isInteger,
  lowestVolts: Number.isFinite,
  spreadVolts: Number.isFinite,
});

const passes = faultIn => record => !faultIn(record);

const isTableOf = faultIn => data =>
  Object(data) === data &&
  !Array.isArray(data) &&
  Object.values(data).every(passes(faultIn));

const SHAPES = {
  packs: isTableOf(faultInPack),
  latestLogs: isTableOf(
    faultFinder({
      log: passes(faultInLog),
      count: Number.isInteger,
      cellCheck: optional(passes(faultInCellCheck)),
    }),
  ),
  timers: isTableOf(
    faultFinder({
      packId: isId,
      chargedSince: isTimestamp,
      notified: isBoolean,
    }),
  ),
  settings: passes(
    faultFinder({
      overnightAlerts: isBoolean,
      notificationPermission: isKeyOf(PERMISSION),
      hapticOn: isBoolean,
      autoAdvance: isBoolean,
      lastBackupAt: optional(isTimestamp),
    }),
  ),
  entitlement: passes(faultFinder({ premium: isBoolean })),
  logs: data => Array.isArray(data) && data.every(passes(faultInLog)),
};

export const encodeDocument = data =>
  JSON.stringify({ version: VERSION, data });

/** @returns {{data: unknown} | {fault: string}} */
export function decodeDocument(kind, text) {
  let document;
  try {
    document = JSON.parse(text);
  } catch {
    return { fault: FAULTS.damaged };
  }
  if (document?.version > VERSION) {
    return { fault: FAULTS.newer };
  }
  return document?.version === VERSION && SHAPES[kind](document.data)
    ? { data: document.data }
    : { fault: FAULTS.damaged };
}
