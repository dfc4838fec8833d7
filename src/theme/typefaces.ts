import { useFonts } from 'expo-font';
import bold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import type { TextStyle } from 'react-native';
import { FONTS } from './type';

export const faces: Record<keyof typeof FONTS, TextStyle> = {
  regular: { fontFamily: FONTS.regular },
  bold: { fontFamily: FONTS.bold },
};

/** Whether text can be shown. */
export function useTypefaces() {
  const [loaded, error] = useFonts({ [FONTS.regular]: regular, [FONTS.bold]: bold });
  return loaded || error !== null;
}
