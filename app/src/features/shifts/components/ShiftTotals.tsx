import type {Shift} from '@plumtill/domain';
import {Fragment} from 'react';

import {Card, Divider, Text, ValueRow} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {type FigureRow, listCardRows, listCashRows, listCountRows} from '../shiftFigures';

/** How expected cash adds up and, once the shift is closed, how the count compares. */
export function CashTotals({shift}: {shift: Shift}) {
  const {currency} = useBranch(shift.branchId);
  return (
    <Card title="Cash drawer">
      <FigureRows rows={[...listCashRows(shift, currency), ...listCountRows(shift, currency)]} />
    </Card>
  );
}

export function CardTotals({shift}: {shift: Shift}) {
  const {currency} = useBranch(shift.branchId);
  return (
    <Card title="Card">
      <FigureRows rows={listCardRows(shift, currency)} />
      <Text variant="caption" color="textSecondary">
        Compare this with the card terminal&apos;s own total.
      </Text>
    </Card>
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
