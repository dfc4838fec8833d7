const USUAL = { width: 390, height: 844, textScale: 'L', language: 'ko', systemFont: '100%' };
const SMALL = { ...USUAL, width: 360, height: 640 };

export const VIEWS = {
  large: USUAL,
  'extra-large': { ...SMALL, textScale: 'XL' },
  english: { ...USUAL, language: 'en' },
  double: { ...SMALL, systemFont: '200%' },
  desktop: { ...USUAL, width: 1280, height: 844 },
};

/** Changes size and language under an open screen, through the dev app's handle on the device's settings. */
export async function showIn(page, { width, height, systemFont, ...display }) {
  await page.evaluate((size) => void (document.documentElement.style.fontSize = size), systemFont);
  await page.setViewportSize({ width, height });
  await page.evaluate((settings) => globalThis.deviceStore.setState(settings), display);
  // Grids measure themselves and lay out again.
  await page.waitForTimeout(200);
}
