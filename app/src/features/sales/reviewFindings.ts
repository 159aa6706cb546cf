import {formatVariantName, type ReviewReason, type Sale, type SaleLine} from '@plumtill/domain';

import {formatAmount, formatQty} from '../../utils/formatNumber';

/** Both a Sale and a SaleSummary fit. */
export type FlaggedSale = Pick<
  Sale,
  | 'id'
  | 'number'
  | 'branchId'
  | 'warehouseId'
  | 'memberName'
  | 'discount'
  | 'reviewReasons'
  | 'needsReview'
> & {lines?: SaleLine[]};

interface Finding {
  title: string;
  message: string;
}

function listShortfallLines({lines = []}: FlaggedSale): SaleLine[] {
  return lines.filter(line => line.shortfallQty > 0);
}

/** A conflict with reserved stock marks no line, so every tracked line is then a candidate. */
export function listConflictingVariantIds(sale: FlaggedSale): string[] {
  const shortfallLines = listShortfallLines(sale);
  const lines =
    shortfallLines.length > 0 ? shortfallLines : sale.lines?.filter(line => line.trackStock);
  return [...new Set(lines?.map(line => line.variantId))];
}

function describeStockConflict(sale: FlaggedSale): string {
  if (!sale.lines) {
    return 'Count these items to put the stock right.';
  }
  const shortfalls = listShortfallLines(sale).map(line => {
    const stockQty = line.qty - line.shortfallQty;
    const stock = stockQty > 0 ? `only ${formatQty(stockQty)}` : 'none';
    return `${formatVariantName(line)}: ${formatQty(line.qty)} sold with ${stock} in stock.`;
  });
  return shortfalls.join('\n') || 'It took stock that was set aside for an online order.';
}

export function listFindings(sale: FlaggedSale, currency: string): Finding[] {
  const findings: Record<ReviewReason, Finding> = {
    stock_conflict: {title: 'Sold more than was available', message: describeStockConflict(sale)},
    price_mismatch: {
      title: 'Sold at an old price',
      message:
        'A price or its tax changed while the till was offline. The sale keeps what the customer paid.',
    },
    discount_not_permitted: {
      title: 'Discount without permission',
      message: `${sale.memberName} took ${formatAmount(sale.discount, currency)} off, but was not allowed to give discounts when the sale synced.`,
    },
    sell_not_permitted: {
      title: 'Sold without permission',
      message: `${sale.memberName} was no longer allowed to sell here when the sale synced.`,
    },
    product_archived: {
      title: 'Product no longer on sale',
      message: 'An item in this sale was archived while the till was offline.',
    },
    shift_closed: {
      title: 'Synced after the shift closed',
      message:
        "It is listed as a late sale in the shift's report, which shows whether its cash was counted.",
    },
    clock_skew: {
      title: "The device's clock was wrong",
      message:
        "The sale's time was impossible, so it was moved to the nearest possible one. Check the date and time on that device.",
    },
  };
  return sale.reviewReasons.map(reason => findings[reason]);
}
