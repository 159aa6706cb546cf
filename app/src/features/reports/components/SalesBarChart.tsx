import type {Report} from '@plumtill/domain';
import {useState} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';

import {Card, IconButton, Text} from '../../../components/ui';
import type {DateRange} from '../../../utils/formatDate';
import {formatAmount} from '../../../utils/formatNumber';
import {SPACING, useTheme} from '../../../utils/theme';
import {buildSalesPeriods} from '../chartData';

const PLOT_HEIGHT = 130;
const MAX_BAR_WIDTH = 36;

interface SalesBarChartProps {
  byDay: Report['byDay'];
  range: DateRange;
  currency: string;
}

/** Shows the figures of the touched bar, and at first those of the highest. */
export function SalesBarChart({byDay, range, currency}: SalesBarChartProps) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedKey, setSelectedKey] = useState<string>();
  const {unit, periods} = buildSalesPeriods(byDay, range);
  const selectedPeriod =
    periods.find(period => period.key === selectedKey) ??
    periods.reduce((highest, period) =>
      period.salesTotal.gt(highest.salesTotal) ? period : highest,
    );
  const selectedIndex = periods.indexOf(selectedPeriod);

  // A day with more refunds than sales extends below the baseline.
  const values = periods.map(period => period.salesTotal.toNumber());
  const maxValue = Math.max(...values, 0.01);
  const scale = (PLOT_HEIGHT - 1) / (maxValue - Math.min(...values, 0));
  const baselineY = maxValue * scale;
  const slotWidth = width / periods.length;
  const barWidth = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH);

  const selectPeriod = (index: number) => setSelectedKey((periods[index] ?? selectedPeriod).key);
  const selectTouchedPeriod = ({nativeEvent}: GestureResponderEvent) =>
    selectPeriod(Math.floor(nativeEvent.locationX / slotWidth));

  return (
    <Card title={`Sales by ${unit}`}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={`Previous ${unit}`}
          disabled={selectedIndex === 0}
          onPress={() => selectPeriod(selectedIndex - 1)}
        />
        <View aria-live="polite" style={styles.selection}>
          <Text variant="strong" align="center" isTabular>
            {selectedPeriod.label}: {formatAmount(selectedPeriod.salesTotal, currency)}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {formatAmount(selectedPeriod.profit, currency)} profit
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={`Next ${unit}`}
          disabled={selectedIndex === periods.length - 1}
          onPress={() => selectPeriod(selectedIndex + 1)}
        />
      </View>
      <View
        aria-hidden
        testID="sales-bars"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedPeriod}
        onResponderMove={selectTouchedPeriod}
        style={styles.plot}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          <Line x2={width} y1={baselineY} y2={baselineY} stroke={colors.border} />
          {values.map((value, index) => (
            <Rect
              key={index}
              x={index * slotWidth + (slotWidth - barWidth) / 2}
              y={baselineY - Math.max(value, 0) * scale}
              width={barWidth}
              height={Math.abs(value) * scale}
              rx={Math.min(barWidth / 2, 3)}
              fill={colors[index === selectedIndex ? 'primary' : 'accent']}
            />
          ))}
        </Svg>
        <View style={styles.row}>
          {[periods[0], periods.at(-1)].map((period, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {period?.label}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  selection: {flex: 1},
  // locationX is relative to the touched view, so no child may be the target.
  plot: {gap: SPACING.xs, pointerEvents: 'box-only'},
});
