import path from 'node:path';
import { isDrawnByPhone, MAP_FONTS } from '@kinbite/rules/mapLetters';
import { SetupError } from '@kinbite/server/setupError.js';
import TinySDF from '@mapbox/tiny-sdf';
import { Canvas, GlobalFonts } from '@napi-rs/canvas';
import { PbfWriter } from 'pbf';

const APP_FONTS = path.join(import.meta.dirname, '../../src/assets/fonts');
const EXTRA_FONT = 'Extra';
const LETTERS_PER_FILE = 256;
const LAST_DRAWABLE = 0xffff;
// MapLibre measures a glyph's top from a line this far above the baseline.
const ASCENT = 26;
// Pins show numbers and places' names, which the tiles know nothing of: every Latin alphabet of Europe is kept ready.
const PIN_LETTERS = String.fromCodePoint(...Array.from({ length: 0x180 }, (_, code) => code)) + '’–…♥';

// TinySDF draws on the browser's canvas, which Node lacks.
globalThis.OffscreenCanvas ??= Canvas;

/** Gives a function that draws a letter, or gives nothing where the font has only its "missing letter" box. */
function penOf(fontFamily) {
  const sdf = new TinySDF({ fontFamily });
  const missingBox = Buffer.from(sdf.draw('\u0378').data);
  return (letter) => {
    const glyph = sdf.draw(letter);
    return /\S/.test(letter) && missingBox.equals(Buffer.from(glyph.data)) ? undefined : glyph;
  };
}

function writeGlyph({ code, data, glyphWidth, glyphHeight, glyphLeft, glyphTop, glyphAdvance }, pbf) {
  pbf.writeVarintField(1, code);
  if (glyphWidth > 0 && glyphHeight > 0) pbf.writeBytesField(2, data);
  pbf.writeVarintField(3, glyphWidth);
  pbf.writeVarintField(4, glyphHeight);
  pbf.writeSVarintField(5, glyphLeft);
  pbf.writeSVarintField(6, glyphTop - ASCENT);
  pbf.writeVarintField(7, Math.round(glyphAdvance));
}

function glyphFile(font, range, glyphs) {
  const file = new PbfWriter();
  file.writeMessage(1, (_, pbf) => {
    pbf.writeStringField(1, font);
    pbf.writeStringField(2, range);
    for (const glyph of glyphs) pbf.writeMessage(3, writeGlyph, glyph);
  });
  return file.finish();
}

function rangeOf(code) {
  const first = code - (code % LETTERS_PER_FILE);
  return `${first}-${first + LETTERS_PER_FILE - 1}`;
}

function register(file, family) {
  if (!GlobalFonts.registerFromPath(file, family)) throw new SetupError(`${file} is not a font file.`);
  return penOf(family);
}

/**
 * Draws the letters of `labels` in the app's fonts, or else in the font at `extraFont`.
 * Gives the glyph `files` by name, the `letters` that they hold, and those that are `missing` from the fonts.
 */
export function glyphsFor(labels, extraFont) {
  const wanted = [...new Set(PIN_LETTERS + labels.join(''))]
    .filter((letter) => letter.codePointAt(0) <= LAST_DRAWABLE && !isDrawnByPhone(letter))
    .sort();
  const extraPen = extraFont && register(extraFont, EXTRA_FONT);
  const files = {};
  const drawn = new Set();

  for (const font of Object.values(MAP_FONTS)) {
    const pen = register(path.join(APP_FONTS, `${font}.otf`), font);
    const ranges = {};
    for (const letter of wanted) {
      const code = letter.codePointAt(0);
      // A phone draws no label of a tile until it has every file that they call for, so an empty one is written too.
      const glyphs = (ranges[rangeOf(code)] ??= []);
      const glyph = !/\p{C}/u.test(letter) && (pen(letter) ?? extraPen?.(letter));
      if (!glyph) continue;
      glyphs.push({ ...glyph, code });
      drawn.add(letter);
    }
    for (const [range, glyphs] of Object.entries(ranges))
      files[`${font}-${range}.pbf`] = glyphFile(font, range, glyphs);
  }

  const isMissed = (letter) => !drawn.has(letter) && !PIN_LETTERS.includes(letter) && /\p{L}/u.test(letter);
  return { files, letters: [...drawn].join(''), missing: wanted.filter(isMissed) };
}
