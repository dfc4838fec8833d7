import which from 'which';
import { urls } from '../../../dev/stack/environment';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

const UNUSED_FEATURES = [
  // The toolbar of a window that nobody sees costs a second of CPU for each phone.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,WebUIReloadButton',
  'PreloadTopChromeWebUI,SpareRendererForSitePerProcess',
  // The flag replaces Playwright's own, so what that keeps off is repeated here.
  'MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,PreconnectToSearch,AimEnabled,LensOverlay',
  'HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,PaintHolding,DestroyProfileOnBrowserClose',
  'AvoidUnnecessaryBeforeUnloadCheckSync,AvoidCorsURLLoaderRestartOnRedirect,ThirdPartyStoragePartitioning',
];

export const launchOptions = {
  executablePath,
  // No other name resolves, so nothing leaves loopback: Firestore asks Google for an image when it goes offline.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--disable-quic',
    `--disable-features=${UNUSED_FEATURES.join()}`,
  ],
};

/** Far from Korea on purpose: every screen must still show Korean time. */
export const PHONE = {
  baseURL: urls.app,
  viewport: { width: 390, height: 844 },
  locale: 'ko-KR',
  timezoneId: 'America/Los_Angeles',
};
