import { number, object, string } from 'yup';
import { CHEMISTRIES } from '../config/chemistries';
import { LIMITS } from '../config/limits';
import { freeLabels } from './labels';

// yup alone would read "1e3" as a thousand and "0x64" as a hundred.
function fromDigits(typed) {
  const text = String(typed ?? '').trim();
  if (text === '') {
    return undefined;
  }
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

function wholeNumber({ min, max }) {
  const message = `Use ${min} to ${max}`;
  return number()
    .transform((_, typed) => fromDigits(typed))
    .typeError(message)
    .min(min, message)
    .max(max, message);
}

const textUpTo = (name, length) =>
  string().trim().max(length, `${name} can have up to ${length} characters`);

const note = textUpTo('A note', LIMITS.noteLength);

/** The labels that the form asks for, if it asks for several. */
export function seriesFor(label, howMany, takenLabels) {
  const count = fromDigits(howMany);
  return label.trim() !== '' && count > 1 && count <= LIMITS.packsAtOnce.max
    ? freeLabels(label.trim(), count, takenLabels)
    : null;
}

const seriesFits = (howMany, { parent, options }) =>
  !seriesFor(parent.label, howMany, options.context.takenLabels)?.some(
    label => label.length > LIMITS.labelLength,
  );

/** Needs the context `{takenLabels}`. */
export const packSchema = object({
  label: textUpTo('A label', LIMITS.labelLength).required(
    'Give the pack a label',
  ),
  chemistry: string().oneOf(Object.keys(CHEMISTRIES)).required(),
  cellCount: wholeNumber(LIMITS.cellCount).required(),
  capacityMah: wholeNumber(LIMITS.capacityMah).nullable().default(null),
  howMany: wholeNumber(LIMITS.packsAtOnce)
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
