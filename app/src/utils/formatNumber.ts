import {type DecimalSource, roundAmount, sumQty, toDecimal} from '@plumtill/domain';

const MINUS_SIGN = '−';
const MAX_COST_DISPLAY_SCALE = 4;
const currencyPrefixes = new Map<string, string>();

function getCurrencyPrefix(currency: string): string {
  let prefix = currencyPrefixes.get(currency);
  if (prefix === undefined) {
    // Hermes on iOS has no formatToParts.
    const formattedZero = new Intl.NumberFormat('en', {style: 'currency', currency}).format(0);
    prefix = formattedZero.replace(/[0.]+$/, '');
    currencyPrefixes.set(currency, prefix);
  }
  return prefix;
}

/** Works on the decimal's text, so no binary float rounds it. */
function formatFixedText(fixedText: string, currency?: string): string {
  const sign = fixedText.startsWith('-') ? MINUS_SIGN : '';
  const groupedText = fixedText
    .replace('-', '')
    .replace(/^\d+/, integerPart => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
  return `${sign}${currency ? getCurrencyPrefix(currency) : ''}${groupedText}`;
}

/** "1,250.00", or "£1,250.00" with a currency. */
export function formatAmount(value: DecimalSource, currency?: string): string {
  return formatFixedText(roundAmount(value).toFixed(2), currency);
}

/** "+5.00", "−5.00" or "0.00". */
export function formatSignedAmount(value: DecimalSource, currency?: string): string {
  return `${roundAmount(value).gt(0) ? '+' : ''}${formatAmount(value, currency)}`;
}

/** "5" gives "−5.00", and "0" gives "0.00". */
export function formatDeduction(amount: DecimalSource, currency: string): string {
  return formatAmount(toDecimal(amount).neg(), currency);
}

/** A unit cost with 2 to 4 decimals: "6.00", "0.1033". */
export function formatCost(value: DecimalSource, currency?: string): string {
  const fixedText = toDecimal(value).round(MAX_COST_DISPLAY_SCALE).toFixed(MAX_COST_DISPLAY_SCALE);
  return formatFixedText(fixedText.replace(/0{1,2}$/, ''), currency);
}

/** A stored amount or cost as a field's text, with no digit lost: "5.000000" gives "5.00". */
export function formatDecimalInput(value: DecimalSource): string {
  const decimal = toDecimal(value);
  return roundAmount(decimal).eq(decimal) ? decimal.toFixed(2) : decimal.toFixed();
}

/** "7.5000" gives "7.5%". */
export function formatPercent(value: DecimalSource): string {
  return `${formatFixedText(toDecimal(value).toFixed())}%`;
}

export function formatQty(qty: number): string {
  return formatFixedText(String(qty));
}

export function formatSignedQty(qty: number): string {
  return `${qty > 0 ? '+' : ''}${formatQty(qty)}`;
}

/** "1 sale", "1,200 sales". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatQty(count)} ${count === 1 ? singular : plural}`;
}

/** "2 lines · 15 items" */
export function formatLineCount(lines: readonly {qty: number}[]): string {
  return `${formatCount(lines.length, 'line')} · ${formatCount(sumQty(lines), 'item')}`;
}
