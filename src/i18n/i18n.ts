// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './locales/en';
import { spanish } from './locales/es-419';

type Areas = typeof english;
type ErrorCode = { [Area in keyof Areas]: keyof Areas[Area]['errors'] }[keyof Areas];
type Translation = Areas & { errors: Record<ErrorCode, string> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** Adds `errors`, which holds the error messages of every area by code. */
function buildTranslation(areas: Areas): Translation {
  return {
    ...areas,
    errors: Object.assign({}, ...Object.values(areas).map((area) => area.errors)),
  };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: buildTranslation(english) },
    'es-419': { translation: buildTranslation(spanish) },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
