import {z} from 'zod';

import type {Permission} from '../permissions';
import type {VariantReference} from './responseFields';

type NamedVariant = Omit<VariantReference, 'sku'>;

/** Each error code, with the `details` that it carries. */
export interface ErrorDetails {
  // 400, 404, 413, 415, 422, 429
  malformed_request: undefined;
  not_found: undefined;
  payload_too_large: undefined;
  validation_failed: undefined;
  rate_limited: undefined;
  // 401
  unauthenticated: undefined;
  invalid_credentials: undefined;
  // 403
  permission_denied: {permission: Permission | 'owner'} | undefined;
  branch_access_denied: {branchId: string};
  // 409
  id_conflict: undefined;
  has_records: undefined;
  has_stock: NamedVariant | undefined;
  invalid_status: {status: string};
  branch_archived: undefined;
  no_sales_warehouse: undefined;
  shift_already_open: {shiftId: string};
  shift_not_open: undefined;
  expected_cash_changed: {expectedCash: string};
  insufficient_cash: {expectedCash: string};
  insufficient_stock: NamedVariant & {requestedQty: number; availableQty: number};
  price_changed: {
    taxRatePct: string;
    lines: {variantId: string; unitPrice: string; taxable: boolean}[];
  };
  product_archived: NamedVariant;
  sale_has_returns: undefined;
  return_qty_exceeded: NamedVariant & {requestedQty: number; returnableQty: number};
  already_received: undefined;
  unmatched_sku: {skus: string[]};
  // 500, 503
  internal_error: undefined;
  service_unavailable: undefined;
}
export type ErrorCode = keyof ErrorDetails;

/** Field path (`lines.0.qty`) to text for the user. */
export type FieldErrors = Record<string, string>;

export type ErrorBody = {
  [Code in ErrorCode]: {
    code: Code;
    message: string;
    details: ErrorDetails[Code];
    fieldErrors?: FieldErrors;
  };
}[ErrorCode];

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});
