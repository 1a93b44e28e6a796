import { CHEMISTRIES } from '../config/chemistries';

const grouped = new Intl.NumberFormat('en');

export const formatNumber = number => grouped.format(number);

export const countOf = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

export const describeKind = ({ chemistry, cellCount }) =>
  `${CHEMISTRIES[chemistry].name} ${cellCount}S`;

export const describeTotals = ({ packs, readings }) =>
  `${countOf(packs, 'pack')} and ${countOf(readings, 'reading')}`;

export const describeIncomplete = labels =>
  labels.length > 0 &&
  `The history of ${labels.join(', ')} could not be read. The file has only the latest reading, and no earlier cell check.`;

export const formatMegabytes = bytes => `${bytes / 1_000_000} MB`;
