import { LIMITS } from '../config/limits';
import { sum } from './collections';
import { countOf, formatMegabytes } from './formatters';
import { Refusal } from './refusal';

export const byteLength = text => new TextEncoder().encode(text).length;

export const totalsOf = ({ packs, latestLogs }) => ({
  packs: Object.keys(packs).length,
  readings: sum(Object.values(latestLogs).map(latest => latest.count)),
});

export function assertWithinLimits({ packs, latestLogs }) {
  const totals = totalsOf({ packs, latestLogs });
  if (totals.packs > LIMITS.packs) {
    throw new Refusal(
      `Stowvolt holds up to ${countOf(LIMITS.packs, 'pack')}, retired ones included. Delete some first.`,
    );
  }
  const overfull = Object.values(packs).find(
    pack => latestLogs[pack.id]?.count > LIMITS.readingsPerPack,
  );
  if (overfull) {
    throw new Refusal(
      `${overfull.label} can't hold more than ${countOf(LIMITS.readingsPerPack, 'reading')}. Retire it and add it anew.`,
    );
  }
  if (totals.readings > LIMITS.readings) {
    throw new Refusal(
      `Stowvolt holds up to ${countOf(LIMITS.readings, 'reading')}. Delete some old packs first.`,
    );
  }
}

export function assertFileFits(bytes) {
  if (bytes > LIMITS.fileBytes) {
    throw new Refusal(
      `The file is too large: the limit is ${formatMegabytes(LIMITS.fileBytes)}.`,
    );
  }
}
