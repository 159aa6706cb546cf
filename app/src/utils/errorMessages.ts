import {type ErrorCode, type ErrorDetails, formatVariantName} from '@plumtill/domain';

import {ApiError, NetworkError} from '../services/api/ApiError';
import {formatAmount, formatQty} from './formatNumber';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: {[Code in ErrorCode]: (details: ErrorDetails[Code]) => string} = {
  malformed_request: () => UNEXPECTED_ERROR_MESSAGE,
  not_found: () => "We can't find this. It may have been deleted.",
  payload_too_large: () => 'This is too large to save. Split it into smaller parts.',
  validation_failed: () => 'Check what you entered and try again.',
  rate_limited: () => 'Too many attempts. Wait a few minutes and try again.',
  unauthenticated: () => 'You have been signed out. Please sign in again.',
  invalid_credentials: () => 'The e-mail address or password is wrong.',
  permission_denied: details =>
    details?.permission === 'owner'
      ? 'Only the owner can do this.'
      : "You don't have permission to do this. Ask the owner.",
  branch_access_denied: () => "You don't have access to this branch.",
  id_conflict: () => 'Your first attempt was already saved, without your latest changes.',
  has_records: () => "This has records, so it can't be deleted. Archive it instead.",
  has_stock: variant =>
    `${variant ? formatVariantName(variant) : 'This'} still has stock. Sell, move or adjust it first.`,
  invalid_status: () => 'Someone has already changed this. Check its latest status.',
  branch_archived: () => 'This branch is archived.',
  no_sales_warehouse: () => 'This branch has no warehouse to sell from. The owner can add one.',
  shift_already_open: () => 'You already have an open shift at this branch.',
  shift_not_open: () => 'The shift is not open.',
  expected_cash_changed: ({expectedCash}) =>
    `Expected cash has changed to ${formatAmount(expectedCash)}. Check your count.`,
  insufficient_cash: ({expectedCash}) => `The drawer holds only ${formatAmount(expectedCash)}.`,
  insufficient_stock: details =>
    details.availableQty > 0
      ? `Only ${formatQty(details.availableQty)} of ${formatVariantName(details)} left.`
      : `${formatVariantName(details)} is out of stock.`,
  price_changed: () => 'A price has changed. Check the new total.',
  product_archived: variant => `${formatVariantName(variant)} is no longer on sale.`,
  sale_has_returns: () => "This sale has a return, so its payment can't be changed.",
  return_qty_exceeded: details =>
    details.returnableQty > 0
      ? `Only ${formatQty(details.returnableQty)} of ${formatVariantName(details)} can be returned.`
      : `${formatVariantName(details)} has already been returned.`,
  already_received: () => 'This purchase has already been received.',
  unmatched_sku: ({skus}) => `No product has the SKU ${skus.slice(0, 3).join(' or ')}.`,
  internal_error: () => UNEXPECTED_ERROR_MESSAGE,
  service_unavailable: () => 'Plumtill is unavailable just now. Try again in a moment.',
};

/** A newer server may send a code that this version does not know. */
export function describeErrorBody<Code extends ErrorCode>(body: {
  code: Code;
  details: ErrorDetails[Code];
  fieldErrors?: Record<string, string>;
}): string {
  const [fieldError] = Object.values(body.fieldErrors ?? {});
  return fieldError ?? ERROR_MESSAGES[body.code]?.(body.details) ?? UNEXPECTED_ERROR_MESSAGE;
}

/** The user-facing message for any error. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return describeErrorBody(error.body);
  }
  return error instanceof NetworkError
    ? 'No connection. Try again when you are back online.'
    : UNEXPECTED_ERROR_MESSAGE;
}
