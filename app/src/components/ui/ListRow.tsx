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
  /** For a title whose end tells it apart, such as a variant's name. */
  isTitleUntruncated?: boolean;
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
  isTitleUntruncated,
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
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={isTitleUntruncated ? undefined : 2}>
          {title}
        </Text>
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
  text: {flex: 1},
  status: {marginTop: SPACING.xs},
  value: {alignItems: 'flex-end'},
});
