import type {ShiftReport} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';

import {ActivityRow} from '../../../components/common/ActivityRow';
import {Card, ListCard, Section, ValueRow} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {listShiftActivity} from '../shiftActivity';

export function ShiftActivityList({report}: {report: ShiftReport}) {
  const navigation = useNavigation();
  const groups = listShiftActivity(report, useBranch(report.shift.branchId));
  const emptyGroups = groups.filter(group => group.activities.length === 0);
  return (
    <>
      {groups
        .filter(group => group.activities.length > 0)
        .map(({title, activities}) => (
          <Section key={title} title={title}>
            <ListCard>
              {activities.map(({saleId, ...activity}, index) => (
                <ActivityRow
                  key={index}
                  activity={activity}
                  onPress={saleId ? () => navigation.navigate('SaleDetail', {saleId}) : undefined}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      {emptyGroups.length > 0 && (
        <Card>
          {emptyGroups.map(({title}) => (
            <ValueRow key={title} label={title} value="None" valueColor="textSecondary" />
          ))}
        </Card>
      )}
    </>
  );
}
