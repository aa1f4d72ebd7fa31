// Writes the app's icon font and glyph map: the icons in use, out of the 7,400 of Material Design Icons.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { findUsedGlyphs, readIconPackageFile } from './iconGlyphs.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../src/assets/icons');

const glyphMap = await findUsedGlyphs();
const fullFont = await readIconPackageFile('fonts/materialdesignicons-webfont.ttf');
const font = await subsetFont(fullFont, String.fromCodePoint(...Object.values(glyphMap)), { targetFormat: 'sfnt' });

await writeFile(join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
await writeFile(join(OUTPUT_DIRECTORY, 'glyphMap.json'), `${JSON.stringify(glyphMap, null, 2)}\n`);
await writeFile(join(OUTPUT_DIRECTORY, 'LICENSE.txt'), await readIconPackageFile('LICENSE'));
console.log(`Wrote ${Object.keys(glyphMap).length} icons (${font.length} bytes) to ${OUTPUT_DIRECTORY}`);
