import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

const APP_DIRECTORY = join(import.meta.dirname, '../../src');
const UI_DIRECTORIES = ['components', 'device', 'forms', 'navigation', 'screens', 'utils'];
const STRING_LITERAL = /(?<=['"])[a-z0-9-]+(?=['"])/g;
const GLYPH_RULE = /\.mdi-([a-z0-9-]+)::before {\s*content: "\\([0-9A-F]+)"/g;

export const readIconPackageFile = (path) => readFile(new URL(import.meta.resolve(`@mdi/font/${path}`)));

async function readSources(directory) {
  const entries = await readdir(join(APP_DIRECTORY, directory), { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Promise.all(files.map(({ parentPath, name }) => readFile(join(parentPath, name), 'utf8')));
}

/** Maps each Material Design Icons name that occurs as a string literal in the app's UI code to its code point. */
export async function findUsedGlyphs() {
  const sources = await Promise.all(UI_DIRECTORIES.map(readSources));
  const literals = new Set(sources.flat().join('\n').match(STRING_LITERAL));
  const stylesheet = String(await readIconPackageFile('css/materialdesignicons.css'));
  const glyphs = [...stylesheet.matchAll(GLYPH_RULE)].map(([, name, hex]) => [name, Number.parseInt(hex, 16)]);
  return Object.fromEntries(glyphs.filter(([name]) => literals.has(name)));
}
