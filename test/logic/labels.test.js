import { byLabel, freeLabels, nextSimilarLabel } from '../../src/utils/labels';
import { searchPacks } from '../../src/utils/packSearch';
import { packOf } from '../support/builders';

const labelsOf = packs => packs.map(pack => pack.label);

test('labels sort naturally, ignoring case', () => {
  const packs = ['P10', 'p2', 'P1'].map(label => ({ label }));
  expect(labelsOf(packs.sort(byLabel))).toEqual(['P1', 'p2', 'P10']);
});

test.each([
  ['R6-08', [], ['R6-08', 'R6-09', 'R6-10']],
  ['R6-01', ['r6-01', 'r6-03'], ['R6-02', 'R6-04', 'R6-05']],
  ['99 red', [], ['99 red', '100 red', '101 red']],
  ['CNHL 6S', [], ['CNHL 6S 1', 'CNHL 6S 2', 'CNHL 6S 3']],
  ['6S-1', [], ['6S-1', '6S-2', '6S-3']],
  ['Whoop', [], ['Whoop 1', 'Whoop 2', 'Whoop 3']],
  [
    '90071992547409930',
    [],
    ['90071992547409930', '90071992547409931', '90071992547409932'],
  ],
])('three packs from %s, with %j in use', (label, taken, labels) => {
  expect(freeLabels(label, 3, new Set(taken))).toEqual(labels);
});

test('a similar pack takes the next free label', () => {
  expect(nextSimilarLabel('R6-01', new Set(['r6-01', 'r6-02']))).toBe('R6-03');
  expect(nextSimilarLabel('Whoop', new Set(['whoop']))).toBe('Whoop 2');
});

test.each([
  ['lift', ['Lift']],
  ['PUFFY', ['Tiny']],
  ['li-ion', ['Range']],
  ['liion', ['Range']],
  ['2S', ['Tiny']],
  ['lipo 12s', ['Lift']],
  ['  ', ['Lift', 'Tiny', 'Range']],
  ['(', []],
])('a search for "%s" finds %j', (query, labels) => {
  const packs = [
    packOf({ label: 'Lift', cellCount: 12 }),
    packOf({ label: 'Tiny', cellCount: 2, note: 'A bit puffy' }),
    packOf({ label: 'Range', chemistry: 'LIION' }),
  ];
  expect(labelsOf(searchPacks(packs, query))).toEqual(labels);
});
