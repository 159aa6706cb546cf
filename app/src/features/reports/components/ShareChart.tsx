import {type Report, sumDecimals} from '@plumtill/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import PieChart from 'react-native-pie-chart';

import {Card, type Option, SegmentedTabs, Text} from '../../../components/ui';
import {formatAmount, formatPercent} from '../../../utils/formatNumber';
import {getSeriesColor, RADIUS, SPACING} from '../../../utils/theme';
import {buildBranchShares, buildProductShares} from '../chartData';

type Grouping = 'product' | 'branch';

const GROUPINGS: Option<Grouping>[] = [
  {value: 'product', label: 'By product'},
  {value: 'branch', label: 'By branch'},
];

export function ShareChart({report, currency}: {report: Report; currency: string}) {
  const [grouping, setGrouping] = useState<Grouping>('product');
  const productShares = buildProductShares(report);
  const branchShares = buildBranchShares(report);
  const hasSeveralBranches = branchShares.length > 1;
  const shares = hasSeveralBranches && grouping === 'branch' ? branchShares : productShares;
  if (shares.length === 0) {
    return null;
  }
  const total = sumDecimals(shares, share => share.amount);
  const slices = shares.map((share, index) => ({
    ...share,
    value: share.amount.toNumber(),
    color: getSeriesColor(index),
    percent: formatPercent(share.amount.times(100).div(total).round()),
  }));

  return (
    <Card title="Share of sales">
      {hasSeveralBranches && (
        <SegmentedTabs options={GROUPINGS} value={grouping} onChange={setGrouping} />
      )}
      <View style={styles.chart}>
        <View aria-hidden>
          <PieChart widthAndHeight={112} series={slices} cover={0.58} padAngle={0.02} />
        </View>
        <View style={styles.legend}>
          {slices.map(({name, amount, color, percent}) => (
            <View
              key={color}
              accessible
              role="group"
              aria-label={`${name}: ${percent}, ${formatAmount(amount, currency)}`}
              style={styles.legendRow}>
              <View style={[styles.swatch, {backgroundColor: color}]} />
              <Text variant="detail" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <Text variant="label" isTabular>
                {percent}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  legend: {flex: 1, gap: SPACING.xs},
  legendRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  swatch: {width: 10, height: 10, borderRadius: RADIUS.pill},
  name: {flex: 1},
});
