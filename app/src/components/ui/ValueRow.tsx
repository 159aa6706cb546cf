import {StyleSheet, View} from 'react-native';

import {type ColorName, SPACING} from '../../utils/theme';
import {Text} from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  caption?: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

export function ValueRow({label, value, caption, valueColor, isTotal}: ValueRowProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      accessibilityHint={caption}
      style={styles.row}>
      <View style={styles.label}>
        <Text variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'text' : 'textSecondary'}>
          {label}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <Text
        variant={isTotal ? 'heading' : 'strong'}
        color={valueColor}
        align="right"
        isTabular
        style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  label: {flex: 1},
  value: {maxWidth: '65%'},
});
