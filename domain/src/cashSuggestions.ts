import {
  type DecimalSource,
  exceedsAmountLimit,
  getMaxDecimal,
  serializeAmount,
  toDecimal,
} from './money';

const MAX_SUGGESTION_COUNT = 4;
/** Repeated at each factor of 100, these are close to the notes of any currency. */
const NOTE_VALUES = [1, 1e2, 1e4, 1e6, 1e8].flatMap(scale =>
  [1, 5, 10, 20, 50].map(value => value * scale),
);
/** A note that customers offer however small amountDue is. */
const COMMON_NOTE_VALUE = 20;

/** The amounts above amountDue that a customer is likely to hand over, in ascending order. */
export function suggestCashAmounts(amountDue: DecimalSource): string[] {
  const amount = toDecimal(amountDue);
  const minNoteValue = amount.div(20);
  const maxNoteValue = getMaxDecimal(amount.times(5), COMMON_NOTE_VALUE);
  const suggestions = NOTE_VALUES.filter(
    value => minNoteValue.lte(value) && maxNoteValue.gte(value),
  )
    .filter(value => !amount.mod(value).eq(0))
    .map(value => serializeAmount(amount.minus(amount.mod(value)).plus(value)))
    .filter(suggestion => !exceedsAmountLimit(suggestion));
  return [...new Set(suggestions)].slice(0, MAX_SUGGESTION_COUNT);
}
