import {z} from 'zod';

import {idSchema} from './inputFields';
import {decimalField} from './responseFields';
import {shiftSchema} from './shifts';

export const ONBOARDING_STEP_KEYS = [
  'branch',
  'warehouse',
  'category',
  'product',
  'member',
] as const;

export const onboardingSchema = z.object({
  steps: z.array(z.object({key: z.enum(ONBOARDING_STEP_KEYS), completed: z.boolean()})),
});
export type Onboarding = z.infer<typeof onboardingSchema>;

export const homeQuerySchema = z.object({branchId: idSchema});
export type HomeQuery = z.input<typeof homeQuerySchema>;

/** A nullable count is null for a member who may not open its list. */
export const homeSchema = z.object({
  /** Today in the branch's time zone. */
  date: z.string(),
  currency: z.string(),
  /** Net of returns. Without view_reports, the member's own sales only. */
  salesTotal: decimalField,
  saleCount: z.int(),
  /** The member's own open shift at the branch. */
  openShift: shiftSchema.nullable(),
  lowStockCount: z.int(),
  /** Orders that are new or accepted. */
  pendingOrderCount: z.int().nullable(),
  /** Draft and sent transfers from or to the branch. */
  pendingTransferCount: z.int().nullable(),
  reviewSaleCount: z.int().nullable(),
});
export type Home = z.infer<typeof homeSchema>;
