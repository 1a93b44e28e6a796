export const sum = numbers => numbers.reduce((total, n) => total + n, 0);

export const isWithin = (value, { min, max }) => value >= min && value <= max;

export const replaceAt = (items, index, item) =>
  items.map((old, at) => (at === index ? item : old));

export const keyById = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

/** The first match after `from`, going round to the start; else -1. */
export function nextIndexWhere(items, from, matches) {
  const later = items.findIndex((item, at) => at > from && matches(item));
  return later === -1 ? items.findIndex(matches) : later;
}
