import {StyleSheet, View} from 'react-native';

import {type ColorName, SPACING, type Tone} from '../../utils/theme';
import {Card} from './Card';
import {FittedFigure} from './FittedFigure';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Text} from './Text';

interface FigureCardProps {
  label: string;
  value: string;
  caption?: string;
  valueColor?: ColorName;
  icon?: IconName;
  /** Colours the icon. */
  tone?: Tone;
  /** For a screen's main figure. */
  isLarge?: boolean;
  onPress?: () => void;
}

export function FigureCard({
  label,
  value,
  caption,
  valueColor,
  icon,
  tone,
  isLarge,
  onPress,
}: FigureCardProps) {
  // A button's name replaces its content for a screen reader, so it must include the caption.
  const accessibleName = `${label}: ${value}${onPress && caption ? `, ${caption}` : ''}`;
  return (
    <Card aria-label={accessibleName} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <Text variant="detail" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {icon && <IconBadge icon={icon} tone={tone} size={isLarge ? 28 : 24} />}
      </View>
      <FittedFigure value={value} color={valueColor} maxFontSize={isLarge ? 36 : 24} />
      {Boolean(caption) && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
  header: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1},
});
