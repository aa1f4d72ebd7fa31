export const colors = {
  navy: '#185a9d',
  mint: '#43cea2',
  teal: '#22c1c3',
  yellow: '#ffd200',
  coral: '#ff5e62',
  grey: '#c5d0d8',
  gold: '#b8860b',

  page: '#f6fdff',
  tint: '#eaf7f7',
  white: '#ffffff',
  line: '#dfe8ee',
  outline: '#7d8b96',
  scrim: 'rgba(12, 36, 62, 0.55)',

  text: '#222222',
  muted: '#555555',
  placeholder: '#6b7278',
  deepTeal: '#178183',
  deepCoral: '#c74a4d',
};

export const mapColors = {
  land: '#edf3f4',
  grounds: '#e6edf1',
  building: '#dde5ea',
  park: '#cbebd6',
  sand: '#f7efd2',
  water: '#a9dcef',
  streetEdge: '#d3dee4',
  avenue: '#fff8dc',
  avenueEdge: '#e6d9a8',
  veil: 'rgba(255, 255, 255, 0.8)',
};

export const gradients = {
  header: [colors.teal, colors.mint, colors.navy],
  welcome: [colors.mint, colors.navy],
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 8, card: 12, panel: 18, header: 24 };

export const sizes = {
  target: 44,
  gutter: 14,
  compactBelow: { width: 360, height: 700 },
  twoColumnsFrom: 700,
  readableWidth: 680,
  dialogWidth: 420,
};

// Text that does not scroll stops growing here, so that large text leaves room for the content.
export const FIXED_BAR_MAX_FONT_SCALE = 1.25;

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(24, 90, 157, 0.16)' },
  raised: { boxShadow: '0 4px 12px rgba(24, 90, 157, 0.22)' },
};

export const fonts = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, color: colors.navy },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, color: colors.navy },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, color: colors.text },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, color: colors.text },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, color: colors.text },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20, color: colors.text },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.muted },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, color: colors.text },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.muted },
};

/** The band of a match or likeness percentage, for stripes, badges and pins. */
export function matchColor(percent) {
  if (percent >= 75) return colors.mint;
  return percent >= 55 ? colors.yellow : colors.grey;
}
