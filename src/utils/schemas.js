import { number, object, string } from 'yup';
import { CHEMISTRIES } from '../config/chemistries';
import { LIMITS } from '../config/limits';
import { isWithin } from './collections';
import { labelsForNewPacks } from './labels';

// yup alone would read "1e3" as a thousand and "0x64" as a hundred.
function fromDigits(_, typed) {
  const text = String(typed ?? '').trim();
  if (text === '') {
    return undefined;
  }
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

function wholeNumber(name, { min, max }) {
  const message = `${name} must be a whole number from ${min} to ${max}`;
  return number()
    .transform(fromDigits)
    .typeError(message)
    .min(min, message)
    .max(max, message);
}

const textUpTo = (name, length) =>
  string().trim().max(length, `${name} can have up to ${length} characters`);

const note = textUpTo('A note', LIMITS.noteLength);

function seriesFits(howMany, { parent, options }) {
  return (
    !isWithin(howMany, LIMITS.packsAtOnce) ||
    howMany === 1 ||
    labelsForNewPacks(parent.label, howMany, options.context.takenLabels).every(
      label => label.length <= LIMITS.labelLength,
    )
  );
}

/** Needs the context `{takenLabels}`. */
export const packSchema = object({
  label: textUpTo('A label', LIMITS.labelLength).required(
    'Give the pack a label',
  ),
  chemistry: string().oneOf(Object.keys(CHEMISTRIES)).required(),
  cellCount: wholeNumber('Cells', LIMITS.cellCount).required(),
  capacityMah: wholeNumber('Capacity', LIMITS.capacityMah)
    .nullable()
    .default(null),
  howMany: wholeNumber('How many', LIMITS.packsAtOnce)
    .default(1)
    .test(
      'series-fits',
      'Shorten the label to make room for its numbers',
      seriesFits,
    ),
  note,
});

export const readingNoteSchema = object({ note });

export const eraseSchema = object({
  word: string().matches(/^\s*ERASE\s*$/, 'Type ERASE in capitals'),
});
