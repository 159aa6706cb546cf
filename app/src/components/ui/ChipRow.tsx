import {ScrollView, type ScrollViewProps, StyleSheet} from 'react-native';

import {SPACING} from '../../utils/theme';

/** Scrolls sideways, through the SPACING.lg padding of its parent. */
export function ChipRow({style, ...props}: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      {...props}
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
