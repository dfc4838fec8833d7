import type { Language } from '@domain/records/member';
import { useWindowDimensions } from 'react-native';

export const useSystemFontScale = () => useWindowDimensions().fontScale;

/** A phone's screen reader picks its voice from the text itself. */
export const declareLanguage: (language: Language) => void = () => {};
