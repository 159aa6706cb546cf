import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, SPACING, type Tone} from '../../utils/theme';
import {Icon, type IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {SpringPressable} from './SpringPressable';
import {type Status, StatusChip} from './StatusChip';
import {Text} from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  status?: Status;
  icon?: IconName;
  /** Colours the icon. */
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  valueCaption?: string;
  valueColor?: ColorName;
  /** Replaces the chevron. It must not be a control when the row has onPress. */
  trailing?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  status,
  icon,
  tone,
  leading,
  value,
  valueCaption,
  valueColor,
  trailing,
  ...props
}: ListRowProps) {
  const Container = props.onPress ? SpringPressable : View;
  return (
    <Container role={props.onPress ? 'button' : 'group'} {...props} style={styles.row}>
      {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="strong">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="detail" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {status && <StatusChip {...status} style={styles.status} />}
        </View>
        {value !== undefined && (
          <View style={styles.value}>
            <Text weight="bold" color={valueColor} isTabular>
              {value}
            </Text>
            {Boolean(valueCaption) && (
              <Text variant="caption" color="textSecondary">
                {valueCaption}
              </Text>
            )}
          </View>
        )}
      </View>
      {trailing ?? (props.onPress && <Icon name="chevron-right" size={20} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  // A value wider than the other half wraps under the text.
  text: {flexGrow: 1, flexBasis: '50%'},
  status: {marginTop: SPACING.xs},
  value: {alignItems: 'flex-end'},
});
