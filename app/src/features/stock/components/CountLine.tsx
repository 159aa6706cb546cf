import {
  LineCard,
  LineFigure,
  type LineProps,
  LineQtyField,
} from '../../../components/common/lineEditor';
import type {Status} from '../../../components/ui';
import {formatQty} from '../../../utils/formatNumber';
import {getDifferenceStatus} from '../../../utils/getDifferenceStatus';
import {getCountDifference} from '../countLines';

const MATCHING_STATUS: Status = {label: 'Matches', icon: 'check', tone: 'success'};

export function CountLine(props: LineProps) {
  const {variant, expectedQty} = props.line;
  const difference = getCountDifference(props.line);
  return (
    <LineCard
      {...props}
      isRemovable
      caption={variant.sku}
      status={difference === 0 ? MATCHING_STATUS : getDifferenceStatus(difference)}
      fields={
        <>
          <LineQtyField {...props} minQty={0} />
          <LineFigure
            label="Expected"
            value={expectedQty === undefined ? '–' : formatQty(expectedQty)}
          />
        </>
      }
    />
  );
}
