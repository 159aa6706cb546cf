import type {LinePreview} from '@plumtill/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatQty} from '../../utils/formatNumber';
import {type ColorName, createThemedStyles, RADIUS, SPACING} from '../../utils/theme';
import {Card, Divider, type Status, StatusChip, Text} from '../ui';
import {VariantNameLine} from './VariantNameLine';

interface DocumentCardProps {
  /** Small and upper-case, above the title. */
  label: string;
  title: string;
  status?: Status;
  preview?: LinePreview;
  /** The footer's left side: when and who. */
  caption?: string;
  amount?: string;
  amountColor?: ColorName;
  onPress?: () => void;
  children?: ReactNode;
}

export function DocumentCard({
  label,
  title,
  status,
  preview,
  caption,
  amount,
  amountColor,
  onPress,
  children,
}: DocumentCardProps) {
  const styles = useStyles();
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant="overline" color="textSecondary" numberOfLines={1}>
            {label}
          </Text>
          <Text variant="heading" numberOfLines={onPress ? 2 : undefined}>
            {title}
          </Text>
        </View>
        {status && <StatusChip {...status} />}
      </View>
      {preview && preview.lineCount > 0 && (
        <View style={styles.lines}>
          {preview.previewLines.map((line, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.qty}>
                <Text variant="caption" weight="bold" color="primary" align="center" isTabular>
                  {formatQty(line.qty)}
                </Text>
              </View>
              <VariantNameLine {...line} textVariant="detail" />
            </View>
          ))}
          {preview.lineCount > preview.previewLines.length && (
            <Text variant="caption" color="textSecondary">
              +{formatQty(preview.lineCount - preview.previewLines.length)} more
            </Text>
          )}
        </View>
      )}
      {children}
      {Boolean(caption ?? amount) && (
        <>
          <Divider />
          <View style={styles.row}>
            <Text variant="detail" color="textSecondary" numberOfLines={2} style={styles.fill}>
              {caption}
            </Text>
            <Text variant="heading" color={amountColor} isTabular>
              {amount}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    fill: {flex: 1},
    lines: {gap: 6},
    qty: {
      minWidth: 24,
      paddingHorizontal: 6,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.tint,
    },
  }),
);
