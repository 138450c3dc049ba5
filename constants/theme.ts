const light = {
  page: '#FDFBF7',
  pageEnd: '#F6F2EA',
  card: '#FAF7F2',
  border: '#E7DED1',
  band: '#EDE8DE',
  raised: '#FFFCF8',
  selected: '#D8CDBE',
  hero: '#C8C0B0',
  ink: '#1A1A1A',
  muted: '#5A5248',
  faint: '#776E62',
  onInk: '#FDFBF7',
  gold: '#C9A02A',
  goldTint: '#F1D887',
  broken: '#B3261E',
  brokenTint: '#FDE7E5',
  sound: '#23662F',
  soundTint: '#E7F7EA',
  wash: 'rgba(26, 26, 26, 0.08)',
  scrim: 'rgba(23, 19, 15, 0.5)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#17130F',
  pageEnd: '#17130F',
  card: '#211C17',
  border: '#40372F',
  band: '#2A241D',
  raised: '#5D4D3F',
  selected: '#5D4D3F',
  hero: '#3A3028',
  ink: '#F1E9DC',
  muted: '#C2B9AC',
  faint: '#968C7F',
  onInk: '#17130F',
  gold: '#B99B6A',
  goldTint: '#5C4A1E',
  broken: '#F2B8B5',
  brokenTint: '#3A1717',
  sound: '#A5D6A7',
  soundTint: '#183322',
  wash: 'rgba(241, 233, 220, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };
export const THEME_CHOICES = ['automatic', 'light', 'dark'] as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 14, card: 22, hero: 28, full: 999 } as const;
export const SHADOW = '0 4px 14px rgba(93, 74, 55, 0.07)';
export const TOUCH_TARGET = 44;

/** In a wide window the app is a centred column as wide as a large phone. */
export const COLUMN = { width: '100%', maxWidth: 520, alignSelf: 'center' } as const;
export const ROW = { flexDirection: 'row', alignItems: 'center' } as const;
export const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;
