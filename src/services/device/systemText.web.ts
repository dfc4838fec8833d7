import type { Language } from '@domain/records/member';

const USUAL_FONT_SIZE = 16;

/** A browser's counterpart of the system font scale is its default font size. */
export const useSystemFontScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export function declareLanguage(language: Language) {
  document.documentElement.lang = language;
}
