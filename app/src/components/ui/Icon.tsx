import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import {type ColorName, useTheme} from '../../utils/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control beside it carries the accessible name. */
export function Icon({name, size = 24, color = 'textSecondary'}: IconProps) {
  const {colors} = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
