import {findCartLine} from '@plumtill/domain';

import {useCartState, useViewState} from '../posContext';
import {DiscountSheet} from './DiscountSheet';
import {HeldCartsSheet} from './HeldCartsSheet';
import {HoldSheet} from './HoldSheet';
import {QuantitySheet} from './QuantitySheet';
import {VariantSheet} from './VariantSheet';

export function ActiveSheet() {
  const sheet = useViewState(state => state.sheet);
  const variantId = sheet && 'variantId' in sheet ? sheet.variantId : undefined;
  const line = useCartState(({cart}) => (variantId ? findCartLine(cart, variantId) : undefined));

  switch (sheet?.name) {
    case 'variants':
      return <VariantSheet productId={sheet.productId} />;
    case 'quantity':
      return line && <QuantitySheet line={line} />;
    case 'discount':
      return (line || !variantId) && <DiscountSheet line={line} />;
    case 'hold':
      return <HoldSheet />;
    case 'heldCarts':
      return <HeldCartsSheet />;
    default:
      return null;
  }
}
