import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// Room for the longest emoji sequences, but not for a letter under a tower of combining marks.
const CODE_UNITS_PER_CHARACTER = 16;

export const tidyText = (text) => text.trim().normalize('NFC');

/** Counts what a reader sees as one character: 한, é and a family emoji are 1 each. */
export const countCharacters = (text) => countGraphemes(tidyText(text));

/** A schema for text that a diner types, which yields it tidied. */
export function typedText({ min = 0, max }) {
  return z
    .string()
    .overwrite(tidyText)
    .check(({ value, issues }) => {
      const issue = { origin: 'string', inclusive: true, input: value };
      const length = value.length > max * CODE_UNITS_PER_CHARACTER ? Infinity : countCharacters(value);
      if (length > max) issues.push({ ...issue, code: 'too_big', maximum: max });
      if (length < min) issues.push({ ...issue, code: 'too_small', minimum: min });
    })
    .describe(`${min} to ${max} characters`);
}
