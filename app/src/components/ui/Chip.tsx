import {StyleSheet, View} from 'react-native';

import {createThemedStyles, RADIUS, SIZES} from '../../utils/theme';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {SpringPressable} from './SpringPressable';
import {Text} from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  count?: number;
  /** Omit it for a chip that only acts, such as a suggestion. */
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  'aria-label'?: string;
}

export function Chip({label, icon, count, isSelected, ...props}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <SpringPressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      {...props}
      style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <CountBadge count={count} />
      </View>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    touchTarget: {
      minHeight: SIZES.touchTarget,
      minWidth: SIZES.touchTarget,
      maxWidth: 260,
      justifyContent: 'center',
    },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.card,
    },
    selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
    label: {flexShrink: 1},
  }),
);
