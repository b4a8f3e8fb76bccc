import type {TextStyle} from 'react-native';

export const palette = {
  brand: '#FF8A3C',
  brandIcon: '#E65C00',
  brandText: '#B84A00',

  peachWell: '#FFF3EB',
  peachSelected: '#FFF5EB',
  peachChip: '#FFF0E0',
  peachEdge: '#FFE0CC',
  peachBlob: '#FACAB4',

  surface: '#FFFFFF',
  background: '#FAFAFA',
  surfaceMuted: '#F5F5F5',
  divider: '#F0F0F0',
  cardBorder: '#EDEDED',
  inputBorder: '#8A8A8A',
  backdrop: 'rgba(0, 0, 0, 0.5)',

  heading: '#1F1F1F',
  body: '#333333',
  secondary: '#666666',
  inverse: '#FFFFFF',

  success: '#2E7D32',
  successFill: '#E8F5E9',
  danger: '#C62828',
  dangerFill: '#FFEBEE',
  info: '#1565C0',
  infoFill: '#E3F2FD',

  scannerGround: '#0E110F',
  scannerSheet: '#121212',
  scannerSecondary: '#9C9C9C',
  scannerAmber: '#FFC107',
} as const;

export type ColorName = keyof typeof palette;

/** Text and fill pairs for chips, notices and toasts. Each pair passes WCAG AA. */
export const tones = {
  brand: {text: 'brandText', fill: 'peachChip'},
  success: {text: 'success', fill: 'successFill'},
  danger: {text: 'danger', fill: 'dangerFill'},
  info: {text: 'info', fill: 'infoFill'},
  neutral: {text: 'secondary', fill: 'surfaceMuted'},
} as const satisfies Record<string, {text: ColorName; fill: ColorName}>;

export type Tone = keyof typeof tones;

export const typeScale = {
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  headline: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  title: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  subtitle: {fontSize: 18, lineHeight: 24, fontWeight: '600'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  detail: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

export const spacing = {
  tiny: 4,
  small: 8,
  gap: 12,
  card: 16,
  gutter: 20,
  section: 24,
} as const;

export const radii = {
  input: 8,
  button: 12,
  card: 16,
  band: 20,
  sheet: 24,
  qrCard: 28,
  round: 999,
} as const;

export const shadows = {
  row: '0 1px 4px rgba(0, 0, 0, 0.04)',
  card: '0 4px 8px rgba(0, 0, 0, 0.08)',
  toast: '0 4px 10px rgba(0, 0, 0, 0.15)',
} as const;

export const layout = {
  minTouchSize: 48,
  maxContentWidth: 680,
  splitViewMinWidth: 720,
} as const;
