import {StyleSheet, View} from 'react-native';

import {Icon, type Status, Text} from '../../../components/ui';
import {RADIUS, SPACING, TONES, useTheme} from '../../../utils/theme';

export function DifferenceBar({status, caption}: {status: Status; caption?: string}) {
  const {foreground, background} = TONES[status.tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View
      role="status"
      aria-live="polite"
      testID="difference"
      style={[styles.bar, {backgroundColor}]}>
      <View style={styles.result}>
        <Icon name={status.icon} size={20} color={foreground} />
        <Text variant="heading" color={foreground} isTabular style={styles.label}>
          {status.label}
        </Text>
      </View>
      {Boolean(caption) && (
        <Text variant="detail" isTabular>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  result: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {flexShrink: 1},
});
