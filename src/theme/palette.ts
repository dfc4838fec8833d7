// Every colour of the app. Each tone's text has a contrast of 7:1 or more on its ground.

export const palette = {
  ink: '#17211B',
  inkSoft: '#3B4941',
  page: '#F6FAF4',
  white: '#FFFFFF',
  green: '#0B4F2C',
  greenDeep: '#06351C',
  greenPale: '#E0F1E3',
  gold: '#FFDB5E',
  red: '#8F1414',
  outline: '#7C8D81',
  divider: '#CBD8CE',
  flag: '#F26B21',
  hillFar: '#9AD3A3',
  hillMiddle: '#4FA86B',
  hillNear: '#1D7542',
  backdrop: '#DCE6DD',
  scrim: 'rgba(23, 33, 27, 0.6)',
  pressed: 'rgba(79, 168, 107, 0.28)',
  shadow: 'rgba(23, 33, 27, 0.14)',
} as const;

export const SKIES = ['#DDF0F5', '#FDEBD0', '#E5E1F6', '#E3F3DF'] as const;

export const tones = {
  card: { text: palette.ink, ground: palette.white },
  brand: { text: palette.white, ground: palette.green },
  soft: { text: palette.green, ground: palette.greenPale },
  highlight: { text: palette.ink, ground: palette.gold },
  booked: { text: '#574100', ground: '#FFF1BF' },
  inUse: { text: '#7A2E00', ground: '#FFE6D5' },
  muted: { text: palette.inkSoft, ground: '#E6EAE7' },
  error: { text: palette.red, ground: '#FFE9E6' },
} as const;

export type Tone = keyof typeof tones;
