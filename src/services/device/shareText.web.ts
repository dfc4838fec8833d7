import { setStringAsync } from 'expo-clipboard';

/** Desktop browsers mostly have no share sheet, so there the text is copied. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if ('share' in navigator) {
    // Closing the sheet rejects.
    await navigator.share({ text }).catch(() => {});
    return 'offered';
  }
  await setStringAsync(text);
  return 'copied';
}
