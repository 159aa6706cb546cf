import {type Decimal, toDecimal} from './money';

/** `error` is text for the user. */
type TypedNumberResult = {value: Decimal; error?: never} | {value?: never; error: string};

const MAX_TEXT_LENGTH = 40;
const NOT_A_NUMBER = 'Enter a number, like 12.50';
const NOT_AN_INTEGER = 'Enter a whole number';

// Arabic-Indic, Persian and full-width digits: each block starts at a multiple of 16.
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
/** Each pattern captures the integer part and the fraction. The first match wins. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT, digit => String(digit.charCodeAt(0) % 16));
}

function normalizeSeparators(text: string): string {
  return text
    .replace(/[\u200E\u200F\u061C]/g, '')
    .replace(/[\u066B\uFF0E]/g, '.')
    .replace(/[\u060C\uFF0C]/g, ',')
    .replace(/[\s'\u2019\u066C]/g, ' ')
    .replace(/\u2212/g, '-')
    .trim();
}

/**
 * Reads a number with a decimal point or comma and optional digit groups. A lone point is always
 * the decimal separator, because "1.250" is the API's own spelling of a unit cost.
 */
export function parseTypedNumber(input: string | number, maxScale: number): TypedNumberResult {
  const invalidMessage = maxScale === 0 ? NOT_AN_INTEGER : NOT_A_NUMBER;
  if (String(input).length > MAX_TEXT_LENGTH) {
    return {error: invalidMessage};
  }
  const text = normalizeSeparators(normalizeDigits(String(input)));
  const unsignedText = text.replace(/^[+-] ?/, '');
  if (AMBIGUOUS_COMMA.test(unsignedText)) {
    const asInteger = unsignedText.replace(',', '');
    const asFraction = toDecimal(unsignedText.replace(',', '.')).toFixed();
    return {error: `${unsignedText} could mean ${asInteger} or ${asFraction}. Type one of those`};
  }
  const match = NUMBER_PATTERNS.find(pattern => pattern.test(unsignedText))?.exec(unsignedText);
  const [, integerPart = '', fraction = ''] = match ?? [];
  if (!integerPart && !fraction) {
    return {error: invalidMessage};
  }
  if (fraction.length > maxScale) {
    return {error: maxScale === 0 ? NOT_AN_INTEGER : `Use at most ${maxScale} decimals`};
  }
  const magnitude = toDecimal(`${integerPart.replace(/\D/g, '') || '0'}.${fraction || '0'}`);
  return {value: text.startsWith('-') && !magnitude.eq(0) ? magnitude.neg() : magnitude};
}
