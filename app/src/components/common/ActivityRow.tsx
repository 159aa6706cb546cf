import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../utils/theme';
import {Icon, SpringPressable, Text} from '../ui';

/** Something that happened to a drawer or a sale. */
export interface Activity {
  title: string;
  value?: string;
  details: string[];
  /** What an owner should check. */
  warnings?: string[];
}

export function ActivityRow({activity, onPress}: {activity: Activity; onPress?: () => void}) {
  const {title, value, details, warnings = []} = activity;
  const Container = onPress ? SpringPressable : View;
  return (
    <Container role={onPress ? 'button' : 'group'} onPress={onPress} style={styles.container}>
      <View style={styles.row}>
        <Text variant="strong" style={styles.fill}>
          {title}
        </Text>
        <Text weight="bold" isTabular>
          {value}
        </Text>
      </View>
      <View style={styles.row}>
        <Text variant="detail" color="textSecondary" style={styles.fill}>
          {details.join('\n')}
        </Text>
        {onPress && <Icon name="chevron-right" size={20} />}
      </View>
      {warnings.map((warning, index) => (
        <View key={index} style={styles.row}>
          <Icon name="flag" size={20} color="warning" />
          <Text variant="label" color="warning" style={styles.fill}>
            {warning}
          </Text>
        </View>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.xs, paddingVertical: SPACING.md},
  row: {flexDirection: 'row', gap: SPACING.sm},
  fill: {flex: 1},
});
