import {StyleSheet, View} from 'react-native';

import {SPACING, type Tone} from '../../utils/theme';
import {Button, IconBadge, type IconName, Text} from '../ui';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: {label: string; icon?: IconName; isLoading?: boolean; onPress: () => void} | false;
}

export function EmptyState({icon, title, message, tone, action}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <View style={styles.text}>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  text: {width: '100%', maxWidth: 320, gap: 6},
  button: {marginTop: SPACING.xs, paddingHorizontal: SPACING.xl},
});
