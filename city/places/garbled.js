import { SetupError } from '@kinbite/server/setupError.js';

// The replacement character, control codes, and the runs of signs ("¼­¿ï", "Ã©") that no name or address holds.
const GARBLED = /\uFFFD|[^\P{Cc}\s]|\p{Cs}|[ÃÂ][¡-¿]|[¢-©¬¯±-³µ¶¸¹¼-¾][¡-ÿ]{2}/u;

export const isGarbled = (text) => GARBLED.test(text);

export const garbledFile = (where) =>
  new SetupError(
    `The text is garbled in ${where}. Name the file’s encoding, such as --encoding cp949, utf-16le or windows-1252.`,
  );
