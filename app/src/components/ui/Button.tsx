import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {
  type ColorName,
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
  useTheme,
} from '../../utils/theme';
import {Icon, type IconName} from './Icon';
import {SpringPressable} from './SpringPressable';
import {Text} from './Text';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'primary',
  tonal: 'primary',
  text: 'primary',
  danger: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <SpringPressable
      aria-busy={isLoading}
      {...props}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'strong'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    button: {
      minHeight: SIZES.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.control,
    },
    filled: {backgroundColor: colors.primary},
    outlined: {borderWidth: 1.5, borderColor: colors.primary},
    tonal: {backgroundColor: colors.tint},
    text: {minHeight: SIZES.touchTarget},
    danger: {backgroundColor: colors.dangerTint},
    compact: {minHeight: SIZES.touchTarget, gap: 6},
    disabled: {opacity: 0.4},
    label: {flexShrink: 1},
  }),
);
