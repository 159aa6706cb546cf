import type {Shift} from '@plumtill/domain';
import {Fragment} from 'react';

import {Card, Columns, Divider, Text, ValueRow} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {useIsWideLayout} from '../../../utils/theme';
import {type FigureRow, listCardRows, listCashRows, listCountRows} from '../shiftFigures';

/** How expected cash adds up, and the card totals. */
export function ShiftTotals({shift}: {shift: Shift}) {
  const {currency} = useBranch(shift.branchId);
  const Layout = useIsWideLayout() ? Columns : Fragment;
  return (
    <Layout>
      <Card title="Cash drawer">
        <FigureRows rows={[...listCashRows(shift, currency), ...listCountRows(shift, currency)]} />
      </Card>
      <Card title="Card">
        <FigureRows rows={listCardRows(shift, currency)} />
        <Text variant="caption" color="textSecondary">
          Compare this with the card terminal&apos;s own total.
        </Text>
      </Card>
    </Layout>
  );
}

function FigureRows({rows}: {rows: FigureRow[]}) {
  return rows.map(row => (
    <Fragment key={row.label}>
      {row.isTotal && <Divider />}
      <ValueRow {...row} />
    </Fragment>
  ));
}
