// Plain data, with no React Native import: the live page reads it too.

export const colors = {
  night: '#161638',
  text: '#FFFFFF',
  /** Readable on cards, dialogs and the header band. Straight on the gradient, use `text`. */
  textMuted: 'rgba(255, 255, 255, 0.82)',
  textOnLight: '#161638',
  placeholder: 'rgba(255, 255, 255, 0.66)',
  card: 'rgba(22, 22, 56, 0.55)',
  cardStrong: 'rgba(22, 22, 56, 0.85)',
  tint: 'rgba(255, 255, 255, 0.1)',
  tintStrong: 'rgba(255, 255, 255, 0.2)',
  line: 'rgba(255, 255, 255, 0.14)',
  outline: 'rgba(255, 255, 255, 0.4)',
  dialog: '#1E1E4C',
  scrim: 'rgba(0, 0, 0, 0.7)',
  white: '#FFFFFF',
  action: '#6C5CE7',
  good: '#50C878',
  bad: '#FF6347',
  /** `bad`, lightened until small text in it passes 4.5:1 on a card. */
  badText: '#FFB4A6',
  destructive: '#DC3545',
  gold: '#FFD700',
} as const;

export const gradients = {
  screen: ['#161638', '#714F60', '#B85B44'],
  band: ['rgba(108, 92, 231, 0.2)', 'rgba(52, 31, 151, 0.1)'],
} as const;

export const space = { xs: 4, sm: 8, gutter: 10, md: 12, lg: 16, edge: 20, xl: 32 } as const;

export const radius = { card: 10, dialog: 15, pill: 999 } as const;

export const fontSize = {
  caption: 12,
  small: 14,
  body: 16,
  heading: 18,
  title: 24,
  figure: 36,
  giant: 64,
} as const;

export const fonts = { score: 'SpaceMono_700Bold' } as const;

export const size = {
  touch: 44,
  icon: 24,
  iconInline: 16,
  avatar: 40,
  disc: 48,
  tabBar: 60,
  qr: 200,
  dialogWidth: 440,
  contentWidth: 720,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;
