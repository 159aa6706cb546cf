import {type Shift, toDecimal} from '@plumtill/domain';
import {StyleSheet, View} from 'react-native';

import {Card, Divider, FittedFigure, IconBadge, Notice, Text} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {SPACING, TONES} from '../../../utils/theme';
import {describeDifference, describeShiftStatus} from '../shiftFigures';

/** The outcome of the count, and what is known to explain it. Renders nothing for an open shift. */
export function ShiftResultCard({shift}: {shift: Shift}) {
  const {currency} = useBranch(shift.branchId);
  const {formatAmount, formatRelativeDateTime} = useBranchFormat(shift.branchId);
  const {closedAt, countedCash, difference} = shift;
  if (closedAt === null || countedCash === null || difference === null) {
    return null;
  }
  const {label, icon, tone} = describeShiftStatus(shift, currency);
  return (
    <Card testID="shift-result">
      <View style={styles.row}>
        <IconBadge icon={icon} tone={tone} size={48} />
        <View style={styles.fill}>
          <FittedFigure value={label} color={TONES[tone].foreground} />
          <Text variant="detail" color="textSecondary" isTabular>
            Counted {formatAmount(countedCash)}, expected {formatAmount(shift.expectedCash)}
          </Text>
        </View>
      </View>
      {difference !== shift.adjustedDifference && (
        <Notice
          tone="info"
          title={`${describeDifference(difference, currency).label} at the close`}
          message="Sales made offline synced afterwards. Their cash was in the count, so the difference has been adjusted."
        />
      )}
      {toDecimal(shift.uncountedCash).gt(0) && (
        <Notice
          tone="warning"
          title={`${formatAmount(shift.uncountedCash)} was never counted`}
          message={`${shift.memberName} took this cash offline after the shift was closed. Check that it was handed in.`}
        />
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
});
