import { DEFAULT_LANGUAGE, LANGUAGES } from '@kinbite/rules/languages';
import { translatorFor } from '../translations.js';

export function languageOf({ headers }) {
  return LANGUAGES.find((language) => headers['accept-language']?.startsWith(language)) ?? DEFAULT_LANGUAGE;
}

/** Gives each request its `language`, and a `t` that translates into it. */
export function speakLanguages(app) {
  app.decorateRequest('language', {
    getter() {
      return languageOf(this);
    },
  });
  app.decorateRequest('t', {
    getter() {
      return translatorFor(this.language);
    },
  });
}
