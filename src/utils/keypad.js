import { formatCentivolts } from './volts';

export const KEY = { point: '.', backspace: 'backspace', clear: 'clear' };

const MAX_DIGITS = 4;

/**
 * The keys typed so far. A `prefilled` text is an old value, which the first
 * digit replaces.
 * @typedef {{text: string, prefilled: boolean}} Draft
 */
export const EMPTY_DRAFT = { text: '', prefilled: false };

export const draftOf = centivolts => ({
  text: formatCentivolts(centivolts),
  prefilled: true,
});

function split(text) {
  const [whole, decimals] = text.split(KEY.point);
  return { whole, decimals, hasPoint: decimals !== undefined };
}

// Three or four digits with no point are hundredths.
const hasImpliedPoint = text => /^\d{3,}$/.test(text);

function accepts(text, key) {
  const { whole, decimals, hasPoint } = split(text);
  if (key === KEY.point) {
    return !hasPoint && !hasImpliedPoint(text);
  }
  return hasPoint ? decimals.length < 2 : whole.length < MAX_DIGITS;
}

function textAfter({ text, prefilled }, key) {
  if (key === KEY.clear) {
    return '';
  }
  if (key === KEY.backspace) {
    return text.slice(0, -1);
  }
  if (prefilled) {
    return key;
  }
  return accepts(text, key) ? text + key : text;
}

export const pressKey = (draft, key) => ({
  ...draft,
  text: textAfter(draft, key),
  prefilled: false,
});

export function centivoltsOf(text) {
  if (!/\d/.test(text)) {
    return null;
  }
  const { whole, decimals = '' } = split(text);
  return Number(hasImpliedPoint(text) ? text : whole + decimals.padEnd(2, '0'));
}

export const hasBothDecimals = text =>
  hasImpliedPoint(text) || split(text).decimals?.length === 2;

/** The spans of centivolts that this text can still become. */
export function reachableSpans(text) {
  const { whole, decimals = '', hasPoint } = split(text);
  const digits = whole + decimals;
  const lengths = hasPoint ? [whole.length + 2] : [3, MAX_DIGITS];
  return lengths.map(length => ({
    min: Number(digits.padEnd(length, '0')),
    max: Number(digits.padEnd(length, '9')),
  }));
}

export const readoutOf = (text, isValid) =>
  isValid && hasImpliedPoint(text) ? formatCentivolts(Number(text)) : text;
