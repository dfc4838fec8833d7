import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ko',
  resources: { ko: { translation: ko }, en: { translation: en } },
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
  initAsync: false,
});
