import {calculateAverageCost, type CostedQty, sumQty} from './averageCost';
import {type Decimal, type DecimalSource, toDecimal} from './money';
import type {PurchaseStock} from './schemas/purchases';

const MAX_COST_CHANGE_RATIO = '0.5';
const MARGIN_PCT_SCALE = 1;

export type VariantStock = PurchaseStock['variants'][number];
export type CostReference = Pick<VariantStock, 'price' | 'lastCost'>;

export interface CostWarning {
  kind: 'above_price' | 'above_last_cost' | 'below_last_cost';
  /** The price or lastCost that unitCost was compared with. */
  referenceValue: string;
}

/** The signs of a mistyped unitCost. None of them blocks a purchase. */
export function getCostWarnings(
  unitCost: DecimalSource,
  {price, lastCost}: CostReference,
): CostWarning[] {
  const cost = toDecimal(unitCost);
  const warnings: CostWarning[] = cost.gt(price)
    ? [{kind: 'above_price', referenceValue: price}]
    : [];
  if (lastCost && cost.minus(lastCost).abs().gt(toDecimal(lastCost).times(MAX_COST_CHANGE_RATIO))) {
    const kind = cost.gt(lastCost) ? 'above_last_cost' : 'below_last_cost';
    warnings.push({kind, referenceValue: lastCost});
  }
  return warnings;
}

export interface StockValuation {
  warehouseQty: number;
  avgCost: Decimal;
  /** The share of price that is profit; null when price is 0. */
  marginPct: Decimal | null;
}

function createValuation(warehouseQty: number, avgCost: Decimal, price: Decimal): StockValuation {
  const marginPct = price.eq(0)
    ? null
    : price.minus(avgCost).times(100).div(price).round(MARGIN_PCT_SCALE);
  return {warehouseQty, avgCost, marginPct};
}

/** arrivals holds every line of the variant in one purchase. */
export function previewReceipt(stock: VariantStock, arrivals: readonly CostedQty[]) {
  const price = toDecimal(stock.price);
  const lines = arrivals.filter(line => line.qty > 0);
  return {
    before: createValuation(stock.warehouseQty, toDecimal(stock.avgCost), price),
    after: createValuation(
      stock.warehouseQty + sumQty(lines),
      calculateAverageCost(stock.businessQty, stock.avgCost, lines),
      price,
    ),
  };
}
