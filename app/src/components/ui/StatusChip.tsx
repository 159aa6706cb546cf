import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {RADIUS, SPACING, type Tone, TONES, useTheme} from '../../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface Status {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusChip({label, icon, tone, style}: Status & {style?: StyleProp<ViewStyle>}) {
  const {foreground, background} = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.chip, {backgroundColor}]}>
        <Icon name={icon} size={14} color={foreground} />
        <Text variant="caption" weight="semiBold" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip at its content's width in a column, and leaves its alignment to a row.
  container: {flexDirection: 'row', alignItems: 'center'},
  label: {flexShrink: 1},
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
});
