import {Text as NativeText, type TextProps as NativeTextProps, StyleSheet} from 'react-native';

import {type ColorName, FONTS, useTheme} from '../../utils/theme';

export const MAX_FONT_SCALE = 1.6;

type TextVariant = keyof typeof variantStyles;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONTS;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for amounts and quantities. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variantStyles[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: FONTS[weight]},
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({
  display: {fontFamily: FONTS.bold, fontSize: 40, lineHeight: 48},
  figure: {fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30},
  title: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24},
  strong: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20},
  detail: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({tabular: {fontVariant: ['tabular-nums']}});
