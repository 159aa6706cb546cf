import {StyleSheet, View} from 'react-native';

import {createThemedStyles, SPACING} from '../../../utils/theme';
import {Card, Text} from '../../ui';
import type {ReceiptContent, ReceiptRow} from './receiptContent';

export function ReceiptView({content}: {content: ReceiptContent}) {
  const styles = useStyles();
  return (
    <Card testID="receipt">
      <View>
        <Text variant="title" align="center">
          {content.businessName}
        </Text>
        <Text variant="detail" color="textSecondary" align="center">
          {content.branchName}
        </Text>
        <Text variant="strong" color="primary" align="center" style={styles.title}>
          {content.title}
        </Text>
      </View>
      {content.sections.map(({title, rows}, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          {Boolean(title) && (
            <Text variant="overline" color="textSecondary">
              {title}
            </Text>
          )}
          {rows.map((row, rowIndex) => (
            <Row key={rowIndex} {...row} />
          ))}
        </View>
      ))}
      {Boolean(content.footer) && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.section}>
          {content.footer}
        </Text>
      )}
    </Card>
  );
}

function Row({label, value, details = [], isTotal}: ReceiptRow) {
  const styles = useStyles();
  const detailText = details.join(' · ');
  return (
    <View
      accessible
      role="group"
      aria-label={value ? `${label}: ${value}` : label}
      accessibilityHint={detailText}>
      <View style={styles.row}>
        <Text variant={isTotal ? 'heading' : 'detail'} style={styles.label}>
          {label}
        </Text>
        <Text variant={isTotal ? 'heading' : 'label'} align="right" isTabular style={styles.value}>
          {value}
        </Text>
      </View>
      {Boolean(detailText) && (
        <Text variant="caption" color="textSecondary">
          {detailText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    title: {marginTop: SPACING.sm},
    section: {
      gap: SPACING.sm,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    row: {flexDirection: 'row', gap: SPACING.md},
    label: {flex: 1},
    value: {maxWidth: '70%'},
  }),
);
