import {useState} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

import type {ColorName} from '../../utils/theme';
import {MAX_FONT_SCALE, Text} from './Text';

/** The width of a bold tabular digit, per unit of font size. */
const DIGIT_WIDTH_RATIO = 0.62;

interface FittedFigureProps {
  value: string;
  maxFontSize?: number;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Shrinks to its parent's width, because an amount must neither wrap nor be truncated. */
export function FittedFigure({value, maxFontSize = 24, ...textProps}: FittedFigureProps) {
  const [width, setWidth] = useState(0);
  const scaledFontSize = maxFontSize * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const fontSize = Math.min(
    scaledFontSize,
    (width || Infinity) / (value.length * DIGIT_WIDTH_RATIO),
  );
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)} style={styles.container}>
      <Text
        weight="bold"
        isTabular
        allowFontScaling={false}
        {...textProps}
        style={{fontSize, lineHeight: scaledFontSize * 1.25}}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({container: {alignSelf: 'stretch'}});
