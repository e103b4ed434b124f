export const fonts = {regular: 'Lato-Regular', bold: 'Lato-Bold', black: 'Lato-Black'};

export const textVariants = {
  display: {fontFamily: fonts.black, fontSize: 30, lineHeight: 38},
  figure: {fontFamily: fonts.black, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  bodyBold: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  labelBold: {fontFamily: fonts.bold, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  captionBold: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  // These have no lineHeight, which adjustsFontSizeToFit cannot shrink.
  statValue: {fontFamily: fonts.black, fontSize: 20, paddingVertical: 1},
  statUnit: {fontFamily: fonts.regular, fontSize: 12},
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

/** System text scales to 200% (WCAG 1.4.4), and less inside controls of a fixed width. */
export const MAX_FONT_SCALE = 2;
export const MAX_COMPACT_FONT_SCALE = 1.3;
