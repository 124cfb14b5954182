// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next/initReactI18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // React already keeps text as text.
  interpolation: { escapeValue: false },
});

const grouped = new Intl.NumberFormat('en');

export const figureText = (figure: number): string => grouped.format(figure);

// i18next's own makes a formatter for each new set of values, and keeps them all.
i18n.services.formatter?.add('number', figureText);

/** The app has one language for its whole run, so components and plain modules share this. */
export const t = i18n.t;
