import dayjs from 'dayjs';
import { CHEMISTRY_OPTIONS } from '../../config/chemistries';
import { LIMITS } from '../../config/limits';
import { MODE_OPTIONS } from '../../config/statuses';
import { DATE_ORDER } from './dates';

/**
 * What a file does not say, put to the pilot.
 * @typedef {object} Question
 * @property {string} id
 * @property {string} prompt
 * @property {{value: unknown, label: string}[]} options
 * @property {boolean} [takesDay] any day, as YYYY-MM-DD, is an answer too
 */

export const NONE = 'none';
export const AS_ABOVE = 'asAbove';

const LABELS_TO_NAME = 3;

function listLabels(labels) {
  const named = labels.slice(0, LABELS_TO_NAME).join(', ');
  const more = labels.length - LABELS_TO_NAME;
  return more > 0 ? `${named} and ${more} more` : named;
}

const ifTheyDiffer = labels =>
  labels.length > 1
    ? ' If they differ, add that column to the file instead.'
    : '';

export const columnQuestion = ({ field, name, required }, columns) => ({
  id: `column:${field}`,
  prompt: `Which column holds the ${name}?`,
  options: [
    ...columns.map(({ index, title, example }) => ({
      value: index,
      label: `${title} (${example})`,
    })),
    ...(required ? [] : [{ value: NONE, label: 'None' }]),
  ],
});

export const dateOrderQuestion = example => ({
  id: 'dateOrder',
  prompt: `In ${example}, which comes first?`,
  options: [
    { value: DATE_ORDER.dayFirst, label: 'Day first' },
    { value: DATE_ORDER.monthFirst, label: 'Month first' },
  ],
});

export const voltsModeQuestion = title => ({
  id: 'voltsMode',
  prompt: `Is "${title}" a total or per cell?`,
  options: MODE_OPTIONS,
});

export const nominalQuestion = {
  id: 'measured',
  prompt: "Every voltage is its pack's nominal one. Were they measured?",
  options: [
    { value: true, label: 'Measured' },
    { value: false, label: 'Printed on the pack' },
  ],
};

export function undatedQuestion(now, eachHasDateAbove) {
  const daysAgo = days => dayjs(now).subtract(days, 'day').format('YYYY-MM-DD');
  return {
    id: 'undatedDay',
    prompt: 'Some readings have no date. When were they taken?',
    options: [
      ...(eachHasDateAbove
        ? [{ value: AS_ABOVE, label: 'Same as the row above' }]
        : []),
      { value: daysAgo(0), label: 'Today' },
      { value: daysAgo(1), label: 'Yesterday' },
      { value: NONE, label: 'Leave them out' },
    ],
    takesDay: true,
  };
}

export const chemistryQuestion = labels => ({
  id: 'chemistry',
  prompt: `What is the chemistry of ${listLabels(labels)}?${ifTheyDiffer(labels)}`,
  options: CHEMISTRY_OPTIONS,
});

export const cellCountQuestion = labels => ({
  id: 'cellCount',
  prompt: `How many cells are in ${listLabels(labels)}?${ifTheyDiffer(labels)}`,
  options: Array.from({ length: LIMITS.cellCount.max }, (_, index) => ({
    value: index + 1,
    label: `${index + 1}S`,
  })),
});
