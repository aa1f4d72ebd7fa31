import { readFileSync } from 'node:fs';

const PLACEHOLDER = /\{\{\w+\}\}/;

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Returns a RegExp for the app's text of `key` ('namespace:path') in `language`. A placeholder matches anything. */
export function createTextPattern(key, language) {
  const [namespace, path] = key.split(':');
  const texts = JSON.parse(readFileSync(new URL(`../../src/locales/${language}/${namespace}.json`, import.meta.url)));
  const text = path.split('.').reduce((parent, name) => parent?.[name], texts);
  if (typeof text !== 'string') throw new Error(`Translation key "${key}" is missing in language "${language}"`);
  return new RegExp(`^${text.split(PLACEHOLDER).map(escapeRegExp).join('.+')}$`);
}
