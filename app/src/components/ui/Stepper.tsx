import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {formatQty} from '../../utils/formatNumber';
import {createThemedStyles, RADIUS, SIZES} from '../../utils/theme';
import {IconButton} from './IconButton';
import {SpringPressable} from './SpringPressable';
import {Text} from './Text';

interface StepperProps {
  /** Names what is counted, in the buttons' accessible names. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  /** Makes the number a button, to type a quantity. */
  onValuePress?: () => void;
  variant?: 'filled' | 'tonal';
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  onValuePress,
  variant = 'tonal',
  style,
}: StepperProps) {
  const styles = useStyles();
  const color = variant === 'filled' ? 'onPrimary' : 'primary';
  const valueText = (
    <Text weight="bold" color={color} align="center" isTabular style={styles.valueText}>
      {formatQty(value)}
    </Text>
  );
  return (
    <View style={[styles.stepper, styles[variant], style]}>
      <IconButton
        icon="remove"
        iconSize={20}
        label={`Decrease ${label}`}
        color={color}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      {onValuePress ? (
        <SpringPressable
          aria-label={`Quantity of ${label}: ${value}`}
          onPress={onValuePress}
          style={styles.valueButton}>
          {valueText}
        </SpringPressable>
      ) : (
        valueText
      )}
      <IconButton
        icon="add"
        iconSize={20}
        label={`Increase ${label}`}
        color={color}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      borderRadius: RADIUS.control,
    },
    filled: {backgroundColor: colors.primary},
    tonal: {backgroundColor: colors.tint},
    valueButton: {
      minWidth: SIZES.touchTarget,
      minHeight: SIZES.touchTarget,
      justifyContent: 'center',
    },
    valueText: {minWidth: 24},
  }),
);
