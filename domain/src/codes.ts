import {normalizeDigits} from './typedNumber';

const GTIN = /^(\d{8}|\d{12,14})$/;
const RECEIPT_CODE_LENGTH = 8;

/** Scanners report one GTIN with or without leading zeros; other codes match exactly. */
export function normalizeBarcode(barcode: string): string {
  const code = normalizeDigits(barcode.trim());
  return GTIN.test(code) ? code.padStart(14, '0') : code;
}

export function normalizeSku(sku: string): string {
  return sku.trim().toLowerCase();
}

/** Takes the end of saleId, which is random in both version 4 and version 7 uuids. */
export function getReceiptCode(saleId: string): string {
  return saleId.slice(-RECEIPT_CODE_LENGTH).toUpperCase();
}
