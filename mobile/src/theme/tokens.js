export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { card: 20, control: 14, full: 999 };

export const MIN_TOUCH_SIZE = 44;

export const HEADER_HEIGHT = 64;

export const fontFamilies = {
  display: 'Fraunces_600SemiBold',
  regular: 'Figtree_400Regular',
  strong: 'Figtree_600SemiBold',
};

export const typography = {
  hero: { fontFamily: fontFamilies.display, fontSize: 46, lineHeight: 54 },
  title: { fontFamily: fontFamilies.display, fontSize: 30, lineHeight: 36 },
  subtitle: { fontFamily: fontFamilies.display, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.display, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: fontFamilies.strong, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fontFamilies.strong, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fontFamilies.strong, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const shadows = {
  card: '0 1px 3px rgba(28, 33, 23, 0.06)',
  floating: '0 6px 20px rgba(28, 33, 23, 0.18)',
};
