import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {type ColorName, RADIUS, SIZES} from '../../utils/theme';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {SpringPressable} from './SpringPressable';
import {Text} from './Text';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** One short word under an icon that does not explain itself. */
  caption?: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  badgeCount?: number;
  disabled?: boolean;
  tabIndex?: -1;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  caption,
  color = 'primary',
  iconSize,
  badgeCount,
  style,
  ...props
}: IconButtonProps) {
  return (
    <SpringPressable
      aria-label={label}
      {...props}
      style={[styles.button, props.disabled && styles.disabled, style]}>
      <Icon name={icon} size={iconSize} color={color} />
      {Boolean(caption) && (
        <Text variant="caption" weight="semiBold" color={color} allowFontScaling={false}>
          {caption}
        </Text>
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: {opacity: 0.35},
  badge: {position: 'absolute', top: 2, right: 0},
});
