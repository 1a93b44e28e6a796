import { LIMITS } from '../../config/limits';
import { isWithin } from '../collections';
import { Refusal } from '../refusal';

// Each reader takes a cell's text, and gives null for what it cannot read.

const within = (range, value) =>
  Number.isInteger(value) && isWithin(value, range) ? value : null;

const CHEMISTRY_SPELLINGS = {
  LIHV: /^(lihv|hv|lipohv|hvlipo|lihvlipo|highvoltage(lipo)?|lithiumhighvoltage)$/,
  LIPO: /^(lipo|lipoly|lipolymer|lithium(ion)?polymer)$/,
  LIION: /^(liion|lion|liio|lithiumion)$/,
};

export function readChemistry(text) {
  const letters = text.toLowerCase().replace(/\d+s(\d+p)?|[^a-z]/g, '');
  return (
    Object.keys(CHEMISTRY_SPELLINGS).find(chemistry =>
      CHEMISTRY_SPELLINGS[chemistry].test(letters),
    ) ?? null
  );
}

export function readCellCount(text) {
  const match = text.match(
    /^(\d+)(?:[.,]0+)?(?:[\s-]*(?:s(?:\s*\d+p)?|cells?)\b.*)?$/i,
  );
  return match && within(LIMITS.cellCount, Number(match[1]));
}

/** The count in a chemistry such as "6S LiPo", else undefined. */
export const cellCountWithin = text =>
  readCellCount(text.match(/\d+s/i)?.[0] ?? '') ?? undefined;

export function readCapacity(text) {
  const ampHours = text.match(/^(\d+(?:[.,]\d+)?)\s*ah$/i);
  if (ampHours) {
    const mah = Math.round(Number(ampHours[1].replace(',', '.')) * 1000);
    return within(LIMITS.capacityMah, mah);
  }
  // No pack holds 1.3 mAh, so a mark before three digits groups thousands.
  const match = text.match(
    /^(\d{1,2}[.,'’\s]\d{3}|\d+)(?:[.,]0+)?\s*(?:mah)?$/i,
  );
  return (
    match && within(LIMITS.capacityMah, Number(match[1].replace(/\D/g, '')))
  );
}

// No pack reads a thousand volts, so a comma is always a decimal comma.
export function readCentivolts(text) {
  const match = text.match(/^(\d+)(?:[.,](\d*))?\s*(?:v|volts?)?$/i);
  if (!match) {
    return null;
  }
  const [, whole, decimals = ''] = match;
  const millivolts = Number(whole + decimals.padEnd(3, '0').slice(0, 3));
  return Math.floor((millivolts + 5) / 10);
}

export function readCellVoltages(text) {
  const separator = text.includes('.') ? /[\s;|/,]+/ : /[\s;|/]+/;
  const cells = text.replace(/\s*v/gi, '').split(separator).map(readCentivolts);
  return cells.includes(null) ? null : cells;
}

export function readYesOrNo(text) {
  if (/^(y|yes|true|1|x|retired)$/i.test(text)) {
    return true;
  }
  return /^(n|no|false|0)$/i.test(text) ? false : null;
}

export function checkedLength(name, text, limit) {
  if (text.length > limit) {
    throw new Refusal(`The ${name} is longer than ${limit} characters`);
  }
  return text;
}
