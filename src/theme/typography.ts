import { StyleSheet } from 'react-native';

/** Each weight is its own family, because Android does not map `fontWeight` to bundled files. */
export const FONT_FAMILIES = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = StyleSheet.create({
  numeral: { fontFamily: bold, fontSize: 46, lineHeight: 50, letterSpacing: -1 },
  display: { fontFamily: bold, fontSize: 34, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  action: { fontFamily: bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: semibold, fontSize: 17, lineHeight: 24 },
  secondary: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

/** The font scale limit for text that is already large, or that sits in a fixed-size graphic. */
export const LIMITED_FONT_SCALE = 1.3;
