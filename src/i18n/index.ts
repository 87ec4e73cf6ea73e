// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import type {Language} from '../types/entities';
import {LANGUAGES} from './languages';
import {en} from './locales/en';
import {ml} from './locales/ml';
import {ta} from './locales/ta';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Components call `useTranslation(namespace)`; services call `i18n.getFixedT(language, namespace)`. */
export const i18n = createInstance();

void i18n.init({
  resources: {en, ml, ta},
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // No output is parsed as HTML.
  interpolation: {escapeValue: false},
});

export function getLanguage(): Language {
  return LANGUAGES.find(language => language === i18n.language) ?? 'en';
}

export function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}
