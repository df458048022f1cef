import { Platform } from 'react-native';

export const colors = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#D1D5DB',
  bar: '#1F2937',
  text: '#1C1C1E',
  muted: '#6B7280',
  accent: '#2563EB',
  tint: '#EFF6FF',
  onDark: '#FFFFFF',
  mutedOnDark: '#D1D5DB',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',
};

export const tones = {
  neutral: { color: '#4B5563', tint: colors.fill, icon: 'information-circle' },
  accent: { color: colors.accent, tint: colors.tint, icon: 'information-circle' },
  good: { color: '#047857', tint: '#D1FAE5', icon: 'checkmark-circle' },
  warning: { color: '#92400E', tint: '#FEF3C7', icon: 'warning' },
  bad: { color: '#B91C1C', tint: '#FEE2E2', icon: 'alert-circle' },
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 };

export const radius = { input: 8, card: 12, bar: 16, dialog: 20, pill: 999 };

export const size = {
  target: 48,
  button: 52,
  header: 60,
  chip: 36,
  badge: 24,
  disc: 56,
  qr: 144,
  chart: 128,
  iconSmall: 16,
  icon: 20,
  iconLarge: 28,
  wide: 768,
  wideContent: 600,
  panel: 360,
  dialog: 380,
  form: 480,
  page: 960,
};

export const fonts = {
  regular: 'IBMPlexSansArabic_400Regular',
  semiBold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
};

const face = (fontFamily, fontSize, lineHeight, color = colors.text) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const type = {
  title: face(fonts.bold, 24, 36),
  figure: face(fonts.bold, 20, 30),
  section: face(fonts.semiBold, 18, 28),
  strong: face(fonts.semiBold, 16, 24),
  body: face(fonts.regular, 16, 24),
  label: face(fonts.semiBold, 14, 22),
  secondary: face(fonts.regular, 14, 22, colors.muted),
  caption: face(fonts.regular, 12, 18, colors.muted),
};

// How far text follows the phone's text size. The header and bar must leave room for the content.
export const textScale = { content: 2, frame: 1.3 };

// A phone mirrors a text's left and right with the layout. A browser has other words for that.
export const textAlign = {
  center: 'center',
  ...Platform.select({
    web: { start: 'start', end: 'end' },
    default: { start: 'left', end: 'right' },
  }),
};

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)' },
};

export const opacity = { pressed: 0.65, disabled: 0.45 };

export const surfaces = {
  card: {
    ...shadows.card,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
    padding: space.lg,
  },
  selected: {
    backgroundColor: colors.tint,
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  input: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radius.input,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.button,
    paddingEnd: space.md,
    paddingStart: space.md,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: tones.bad.color, boxShadow: `0 0 0 1px ${tones.bad.color}` },
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: space.md,
    maxWidth: size.page,
    paddingBottom: space.xl,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    width: '100%',
  },
};
