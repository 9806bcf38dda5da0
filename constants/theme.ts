export const colors = {
  ground: '#000000',
  sheet: '#111111',
  card: '#1A1A1A',
  raised: '#2A2A2A',
  border: '#333333',
  gold: '#FFD700',
  goldDeep: '#B8860B',
  goldTint: 'rgba(255, 215, 0, 0.1)',
  goldEdge: 'rgba(255, 215, 0, 0.22)',
  onGold: '#000000',
  text: '#FFFFFF',
  muted: '#A9A9A9',
  danger: '#FF6B4A',
  success: '#6FCF76',
  scrim: 'rgba(0, 0, 0, 0.7)',
} as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { tile: 12, field: 20, card: 28, sheet: 36, pill: 999 } as const;

export const size = { touch: 44, button: 56, tabBar: 72 } as const;

export const typeScale = {
  micro: { fontSize: 11, lineHeight: 14 },
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 21 },
  reading: { fontSize: 17, lineHeight: 24 },
  title: { fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 28, lineHeight: 34 },
  display: { fontSize: 36, lineHeight: 42 },
} as const;

export const weights = { regular: '400', semibold: '600', bold: '700' } as const;

/** Marks the one main action of a screen. */
export const goldGlow = { boxShadow: '0 0 20px rgba(255, 215, 0, 0.3)' } as const;

export type Tone = 'text' | 'muted' | 'gold' | 'onGold' | 'danger' | 'success';
