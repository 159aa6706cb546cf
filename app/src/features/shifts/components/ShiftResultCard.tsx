import {toDecimal} from '@plumtill/domain';
import {StyleSheet, View} from 'react-native';

import {
  Card,
  Divider,
  FittedFigure,
  IconBadge,
  Notice,
  StatusChip,
  Text,
} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {SPACING, TONES} from '../../../utils/theme';
import type {ShiftData} from '../queries';
import {summarizeWarnings} from '../shiftActivity';
import {describeDifference, describeShiftStatus} from '../shiftFigures';

/** The outcome of the count, and what is known to explain it. Renders nothing for an open shift. */
export function ShiftResultCard({shift, report}: ShiftData) {
  const {currency} = useBranch(shift.branchId);
  const {formatAmount, formatRelativeDateTime} = useBranchFormat(shift.branchId);
  const {closedAt, countedCash, difference, adjustedDifference} = shift;
  if (!closedAt || !countedCash || !difference || !adjustedDifference) {
    return null;
  }
  const {label, icon, tone} = describeShiftStatus(shift, currency);
  const lateCash = toDecimal(difference).minus(adjustedDifference);
  const warnings = report ? summarizeWarnings(report) : [];
  return (
    <Card testID="shift-result">
      <View style={styles.row}>
        <IconBadge icon={icon} tone={tone} size={48} />
        <View style={styles.fill}>
          <FittedFigure value={label} color={TONES[tone].foreground} />
          <Text variant="detail" color="textSecondary" isTabular>
            Counted {formatAmount(countedCash)}, expected{' '}
            {formatAmount(lateCash.plus(shift.expectedCash))}
          </Text>
        </View>
      </View>
      {lateCash.gt(0) && (
        <Notice
          tone="info"
          title={`${describeDifference(difference, currency).label} at the close`}
          message={`${formatAmount(lateCash)} of offline cash sales synced afterwards. The result above includes them.`}
        />
      )}
      {toDecimal(shift.uncountedCash).gt(0) && (
        <Notice
          tone="warning"
          title={`${formatAmount(shift.uncountedCash)} was never counted`}
          message={`${shift.memberName} took this cash offline after the shift was closed. Check that it was handed in.`}
        />
      )}
      {warnings.length > 0 && (
        <View style={styles.warnings}>
          {warnings.map(warning => (
            <StatusChip key={warning} label={warning} icon="flag" tone="warning" />
          ))}
        </View>
      )}
      <Divider />
      <View>
        {Boolean(shift.note) && <Text>“{shift.note}”</Text>}
        <Text variant="detail" color="textSecondary">
          Closed by {shift.closedByName} · {formatRelativeDateTime(closedAt)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
  warnings: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
