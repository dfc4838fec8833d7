// The mark: an orange flag and ball on green hills. The app's pictures and its icons are crops of it.
import { palette } from './palette';

const CROPS = {
  wide: '0 20 400 260',
  banner: '0 60 400 200',
  square: '130 50 220 220',
  /** Android masks an adaptive icon down to its middle. */
  padded: '70 -5 340 340',
} as const;
export type MarkCrop = keyof typeof CROPS;

export const drawMark = (crop: MarkCrop, sky: string) => `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="${CROPS[crop]}" preserveAspectRatio="xMidYMid slice">
  <rect y="-10" width="420" height="350" fill="${sky}"/>
  <circle cx="${crop === 'wide' || crop === 'banner' ? 62 : 176}" cy="100" r="${crop === 'wide' ? 33 : 22}" fill="${palette.gold}"/>
  <path d="M0 160Q70 132 150 156T290 172T420 160V340H0Z" fill="${palette.hillFar}"/>
  <path d="M0 220Q110 232 215 190T420 176V340H0Z" fill="${palette.hillMiddle}"/>
  <path d="M0 240Q100 222 220 252T420 268V340H0Z" fill="${palette.hillNear}"/>
  <ellipse cx="246" cy="211" rx="19" ry="6" fill="${palette.green}"/>
  <rect x="243" y="86" width="6" height="126" rx="3" fill="${palette.white}"/>
  <path d="M249 88 309 109 249 130Z" fill="${palette.flag}"/>
  <circle cx="186" cy="221" r="14" fill="${palette.flag}"/>
  <circle cx="182" cy="217" r="4" fill="${palette.white}" opacity="0.6"/>
</svg>`;
