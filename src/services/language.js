import { CATEGORY_NAMES } from '@kinbite/rules/categoryNames';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@kinbite/rules/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import 'dayjs/locale/ko.js';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
// i18next picks plurals with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import * as en from '../locales/en/index.js';
import * as ko from '../locales/ko/index.js';
import { describeIssue } from '../utils/describeIssue.js';

/** `choice` is one of LANGUAGES, or null to follow the phone. */
export const useLanguageChoice = create(
  persist((set) => ({ choice: null, choose: (choice) => set({ choice }) }), {
    name: 'kinbite.language',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function applyLanguage() {
  const wanted = [useLanguageChoice.getState().choice, ...getLocales().map((locale) => locale.languageCode)];
  const language = wanted.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
  dayjs.locale(language);
  if (language !== i18next.language) i18next.changeLanguage(language);
}

/** Puts screens, dates and form errors in the diner's language, and keeps them there. */
export async function startLanguage() {
  await i18next.use(initReactI18next).init({
    resources: { en: { ...en, categories: CATEGORY_NAMES.en }, ko: { ...ko, categories: CATEGORY_NAMES.ko } },
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
  z.config({ customError: describeIssue });
  await useLanguageChoice.persist.rehydrate();

  applyLanguage();
  useLanguageChoice.subscribe(applyLanguage);
  // Android changes its language without restarting the app.
  AppState.addEventListener('change', applyLanguage);
}
