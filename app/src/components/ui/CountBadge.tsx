import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {createThemedStyles, RADIUS} from '../../utils/theme';
import {Text} from './Text';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number | undefined;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({count, style}: CountBadgeProps) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color="onAccent" align="center">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.accent,
    },
  }),
);
