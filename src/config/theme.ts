export const palette = {
  ground: '#131313',
  raised: '#1F1F1F',
  control: '#2E2E2E',
  stage: '#000000',
  hairline: 'rgba(255,255,255,0.12)',
  track: 'rgba(255,255,255,0.4)',
  shade: 'rgba(0,0,0,0.45)',
  scrim: 'rgba(0,0,0,0.72)',
  ink: '#FFFFFF',
  inkSoft: '#CFCFCF',
  inkQuiet: '#ABABAB',
  // White on the accent has a contrast of only 2.7.
  inkOnAccent: '#131313',
  accent: '#FF6B9D',
  accentEnd: '#FF6B35',
  good: '#6FCF74',
  caution: '#FFB74D',
  gold: '#FFD700',
};

export const space = { tight: 4, small: 8, medium: 12, large: 16, margin: 20, section: 28 };

export const radius = { thumbnail: 12, card: 16, sheet: 24, pill: 28 };

export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = 560;
export const LARGE_TEXT_SCALE = 1.3;

/** `systemLimit` caps the system's text size for type that is large already, as both systems do. */
export const typeScale = {
  display: { size: 30, weight: '800', systemLimit: 1.15 },
  brand: { size: 26, weight: '700', systemLimit: 1.3 },
  title: { size: 18, weight: '600', systemLimit: 1.6 },
  strong: { size: 16, weight: '600', systemLimit: 2 },
  body: { size: 16, weight: '400', systemLimit: 2 },
  small: { size: 14, weight: '400', systemLimit: 2 },
  tag: { size: 13, weight: '700', systemLimit: 1.4 },
} as const;

export type TypeVariant = keyof typeof typeScale;
