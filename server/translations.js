import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { CATEGORY_NAMES } from '@kinbite/rules/categoryNames';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@kinbite/rules/languages';
import { createInstance } from 'i18next';

function readNamespaces(language) {
  const folder = join(import.meta.dirname, 'locales', language);
  const read = (file) => [basename(file, '.json'), JSON.parse(readFileSync(join(folder, file)))];
  return { ...Object.fromEntries(readdirSync(folder).map(read)), categories: CATEGORY_NAMES[language] };
}

const translations = createInstance();
await translations.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, readNamespaces(language)])),
  fallbackLng: DEFAULT_LANGUAGE,
  // Most text goes out as JSON. Pages and mails escape what they include.
  interpolation: { escapeValue: false },
});

export const translatorFor = (language) => translations.getFixedT(language);
