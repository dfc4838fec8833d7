import type { Language } from '@domain/records/member';
import { useWindowDimensions } from 'react-native';

const USUAL_FONT_SIZE = 16;

/** A browser's counterpart of the system font scale is its default font size. */
export function useSystemFontScale() {
  // Browsers announce no change of font size, so it is read again when the window changes.
  useWindowDimensions();
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
}

export function declareLanguage(language: Language) {
  document.documentElement.lang = language;
}
