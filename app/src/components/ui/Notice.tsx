import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING, type Tone, TONES, useTheme} from '../../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  brand: 'info-outline',
  info: 'info-outline',
  success: 'check-circle',
  warning: 'warning-amber',
  danger: 'error-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({message, title, tone = 'brand', icon, children}: NoticeProps) {
  const {foreground, background} = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View aria-live="polite" style={[styles.notice, {backgroundColor}]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={foreground} />
      <View style={styles.body}>
        {Boolean(title) && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="detail">{message}</Text>
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  body: {flex: 1, gap: SPACING.xs},
  actions: {marginTop: SPACING.xs},
});
