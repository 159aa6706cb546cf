import {StyleSheet, View} from 'react-native';

import {type Tone, TONES, useTheme} from '../../utils/theme';
import {Icon, type IconName} from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({icon, tone = 'brand', size = 40}: IconBadgeProps) {
  const {foreground, background} = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View
      style={[
        styles.badge,
        {width: size, height: size, borderRadius: size * 0.3, backgroundColor},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({badge: {alignItems: 'center', justifyContent: 'center'}});
