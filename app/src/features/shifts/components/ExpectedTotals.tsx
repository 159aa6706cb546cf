import type {Shift} from '@plumtill/domain';
import {StyleSheet, View} from 'react-native';

import {Card, Columns, FittedFigure, Text} from '../../../components/ui';
import {formatAmount} from '../../../utils/formatNumber';
import {SPACING} from '../../../utils/theme';
import {formatCardTotal} from '../shiftFigures';

/** Lower than two FigureCards, so that the keypad fits under it on a small phone. */
export function ExpectedTotals({shift, currency}: {shift: Shift; currency: string}) {
  const figures = [
    {label: 'Expected in cash', value: formatAmount(shift.expectedCash, currency)},
    {label: 'Taken by card', value: formatCardTotal(shift, currency)},
  ];
  return (
    <Card style={styles.card}>
      <Columns>
        {figures.map(({label, value}) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <FittedFigure value={value} maxFontSize={20} />
          </View>
        ))}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: SPACING.sm}});
