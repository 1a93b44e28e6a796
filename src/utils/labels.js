const collator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
});

const LAST_NUMBER = /^(.*?)(\d+)(\D*)$/s;

// Counting on from "CNHL 6S" would label a 6S pack "7S".
const ENDS_IN_RATING = /\d(s|p|c| ?mah)\b\D*$/i;

const isNumbered = label =>
  LAST_NUMBER.test(label) && !ENDS_IN_RATING.test(label);

export const byLabel = (a, b) => collator.compare(a.label, b.label);

export const labelKey = label => label.trim().normalize('NFKC').toLowerCase();

/**
 * Counts on from the label's last number, keeping its padding.
 * @param {Set<string>} taken the keys of the labels to skip
 */
export function freeLabels(label, count, taken) {
  const numbered = isNumbered(label) ? label : `${label} 1`;
  const [, before, digits, after] = numbered.match(LAST_NUMBER);
  const labels = [];
  for (let number = BigInt(digits); labels.length < count; number++) {
    const next = before + String(number).padStart(digits.length, '0') + after;
    if (!taken.has(labelKey(next))) {
      labels.push(next);
    }
  }
  return labels;
}

// A single pack gets the label as typed, even one in use.
export const labelsForNewPacks = (label, count, taken) =>
  count === 1 ? [label] : freeLabels(label, count, taken);

export const nextSimilarLabel = (label, taken) =>
  freeLabels(isNumbered(label) ? label : `${label} 2`, 1, taken)[0];
