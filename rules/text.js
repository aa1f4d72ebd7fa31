import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// Room for the longest emoji sequences, but not for a letter under a tower of combining marks.
const CODE_UNITS_PER_CHARACTER = 16;
// Zero-width spaces and Hangul fillers survive trim(), so text of only those would look blank.
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const normalizeText = (text) => (VISIBLE_CHARACTER.test(text) ? text.trim().normalize('NFC') : '');

/** Counts what a reader sees as one character: 한, é and a family emoji are 1 each. */
export const countCharacters = (text) => countGraphemes(normalizeText(text));

/** A schema for text that a diner types, whose output is normalized. */
export function typedText({ min = 0, max }) {
  return z
    .string()
    .overwrite(normalizeText)
    .check(({ value, issues }) => {
      const issue = { origin: 'string', inclusive: true, input: value };
      const length = value.length > max * CODE_UNITS_PER_CHARACTER ? Infinity : countCharacters(value);
      if (length > max) issues.push({ ...issue, code: 'too_big', maximum: max });
      if (length < min) issues.push({ ...issue, code: 'too_small', minimum: min });
    })
    .describe(`${min} to ${max} characters`);
}
