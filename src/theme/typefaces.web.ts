// The web takes Pretendard's small subset, and shows the system font while it loads and for rare syllables.
import { FontDisplay, useFonts } from 'expo-font';
import bold from 'pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2';
import regular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import { FONTS } from './type';

const face = (font: string) => ({ fontFamily: `${font}, system-ui, sans-serif`, wordBreak: 'keep-all' });

export const faces = { regular: face(FONTS.regular), bold: face(FONTS.bold) };

export function useTypefaces() {
  useFonts({
    [FONTS.regular]: { uri: regular, display: FontDisplay.SWAP },
    [FONTS.bold]: { uri: bold, display: FontDisplay.SWAP },
  });
  return true;
}
