import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {createThemedStyles, RADIUS, SIZES, SPACING} from '../../utils/theme';
import {CountBadge} from './CountBadge';
import {Icon} from './Icon';
import type {ChoiceProps} from './options';
import {SpringPressable} from './SpringPressable';
import {Text} from './Text';

interface SegmentedTabsProps<Value extends string> extends ChoiceProps<Value> {
  style?: StyleProp<ViewStyle>;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <SpringPressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
              {option.label}
            </Text>
            <CountBadge count={option.count} />
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: RADIUS.control,
      backgroundColor: colors.neutralTint,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: SIZES.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: SPACING.sm,
      borderWidth: 3,
      borderColor: colors.neutralTint,
      borderRadius: RADIUS.control,
    },
    selectedTab: {backgroundColor: colors.primary},
    label: {flexShrink: 1},
  }),
);
