import { crc32 } from 'node:zlib';
import { hasSyllable } from '@kinbite/rules/hangul';

// A key is the hash of a piece of text. Keys only narrow a search down, so a collision costs time but is never a hit.
const keyOf = (piece) => crc32(piece) | 0;

// Two syllables are about as rare as three letters.
const pieceSize = (text) => Math.min(text.length, hasSyllable(text) ? 2 : 3);
const isPiece = (text) => text.length === pieceSize(text);
const SIZES = [1, 2, 3];

function piecesOf(text, size = pieceSize(text)) {
  const pieces = [];
  for (let end = size; end <= text.length; end++) pieces.push(text.slice(end - size, end));
  return pieces;
}

const asWhole = (letters) => `=${letters}`;
const asStart = (piece) => `^${piece}`;

/** The keys of any text that is the phrase, or the phrase and one more character. */
export const wholeKeys = ({ letters }) => [keyOf(asWhole(letters))];

/** The keys of any text in which each of the words starts a word. */
export const startKeys = ({ words }) =>
  words.flatMap((word) => piecesOf(word).map((piece, index) => keyOf(index === 0 ? asStart(piece) : piece)));

/** The keys of any text that holds each of the words. */
export const insideKeys = ({ words }) => words.flatMap((word) => piecesOf(word).map(keyOf));

function indexedPieces({ words, letters }) {
  const wholes = [letters, letters.replace(/^./u, ''), letters.replace(/.$/u, '')];
  const starts = words.flatMap((word) => SIZES.map((size) => word.slice(0, size)));
  const insides = SIZES.flatMap((size) => piecesOf(letters, size));
  return [...wholes.map(asWhole), ...starts.filter(isPiece).map(asStart), ...insides.filter(isPiece)];
}

/** Every key that the three above can ask of a text with these spellings. */
export const indexKeys = (spellings) => [...new Set(spellings.flatMap(indexedPieces))].map(keyOf);
