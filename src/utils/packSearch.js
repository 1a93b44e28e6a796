import { CHEMISTRIES } from '../config/chemistries';
import { labelKey } from './labels';

function matchesWord(pack, word) {
  const { label, note, chemistry, cellCount } = pack;
  const text = labelKey(
    [label, note, chemistry, CHEMISTRIES[chemistry].name, `${cellCount}S`].join(
      ' ',
    ),
  );
  // "2S" must not find a 12S pack.
  return /^\d+s$/.test(word)
    ? new RegExp(`(^|\\D)${word}`).test(text)
    : text.includes(word);
}

export function searchPacks(packs, query) {
  const words = labelKey(query).split(/\s+/).filter(Boolean);
  return packs.filter(pack => words.every(word => matchesWord(pack, word)));
}
