import Big from 'big.js';

import {LIMITS} from './limits';

export type Decimal = Big;
/** A number is accepted for integers such as quantities; amounts travel as strings. */
export type DecimalSource = Big | string | number;

export const AMOUNT_SCALE = 2;
export const COST_SCALE = 6;
export const TAX_RATE_SCALE = 4;
export const ZERO: Decimal = new Big(0);

export function toDecimal(value: DecimalSource): Decimal {
  return typeof value === 'object' ? value : new Big(value);
}

export function roundAmount(value: DecimalSource): Decimal {
  return toDecimal(value).round(AMOUNT_SCALE, Big.roundHalfUp);
}

export function roundCost(value: DecimalSource): Decimal {
  return toDecimal(value).round(COST_SCALE, Big.roundHalfUp);
}

/** The API and database form of an amount: "110.00". Rounding first avoids "-0.00". */
export function serializeAmount(value: DecimalSource): string {
  return roundAmount(value).toFixed(AMOUNT_SCALE);
}

/** The API and database form of a unit cost: "0.103333". */
export function serializeCost(value: DecimalSource): string {
  return roundCost(value).toFixed(COST_SCALE);
}

export function sumDecimals<Item>(
  items: readonly Item[],
  getValue: (item: Item) => DecimalSource,
): Decimal {
  return items.reduce((sum, item) => sum.plus(getValue(item)), ZERO);
}

export function getMinDecimal(first: DecimalSource, second: DecimalSource): Decimal {
  return toDecimal(toDecimal(first).lte(second) ? first : second);
}

export function getMaxDecimal(first: DecimalSource, second: DecimalSource): Decimal {
  return toDecimal(toDecimal(first).gte(second) ? first : second);
}

export function calculatePercentage(amount: DecimalSource, ratePct: DecimalSource): Decimal {
  return roundAmount(toDecimal(amount).times(ratePct).times('0.01'));
}

export function exceedsAmountLimit(value: DecimalSource): boolean {
  return toDecimal(value).abs().gt(LIMITS.amount);
}
