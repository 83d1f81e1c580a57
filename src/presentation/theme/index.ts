export const colors = {
  tabBar: '#000000',
  screen: '#111111',
  card: '#1A1A1A',
  sheet: '#1E1E1E',
  raised: '#242424',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  cardBorder: '#2A2A2A',
  controlBorder: '#333333',
  switchTrack: '#4A4A4A',
  text: '#FFFFFF',
  textSecondary: '#A3A3A3',
  textOnGold: '#000000',
  gold: '#D4A843',
  goldTint: 'rgba(212, 168, 67, 0.15)',
  success: '#5FC48B',
  successTint: 'rgba(95, 196, 139, 0.15)',
  danger: '#F07070',
  dangerTint: 'rgba(240, 112, 112, 0.12)',
  dangerBorder: 'rgba(240, 112, 112, 0.4)',
  outgoingBubble: '#3A3018',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  gutter: 16,
} as const;

export const radii = {
  badge: 6,
  thumbnail: 10,
  control: 12,
  card: 14,
  chip: 20,
  sheet: 22,
  round: 999,
} as const;

export const typography = {
  title: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  barTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  lead: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 15 },
  captionStrong: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
} as const;

export const sizes = { touchTarget: 44, control: 50, row: 52 } as const;
