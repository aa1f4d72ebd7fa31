import { SetupError } from '@kinbite/server/setupError.js';
import { quoteValue } from './report.js';

// The replacement character, control codes, and the runs of signs ("¼­¿ï", "Ã©") that no name or address holds.
const GARBLED = /\uFFFD|[^\P{Cc}\s]|\p{Cs}|[ÃÂ][¡-¿]|[¢-©¬¯±-³µ¶¸¹¼-¾][¡-ÿ]{2}/u;

export const isGarbled = (text) => GARBLED.test(text);

export const createGarbledTextError = (location, text) =>
  new SetupError(
    `The text is garbled in ${location}: ${quoteValue(text)}. ` +
      'Name the file’s encoding, such as --encoding cp949 or --encoding windows-1252, or correct that text.',
  );
