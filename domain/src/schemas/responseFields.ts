import {z} from 'zod';

export const uuidField = z.guid();
export const decimalField = z.string().describe('Exact decimal');
export const timestampField = z.string().describe('ISO 8601 timestamp');
export const attrsField = z.record(z.string(), z.string());

/** The JSON Schema keyword that marks costField. */
export const COST_FIELD_KEYWORD = 'x-cost-field';
/** A cost or profit. The server omits it for a member who fails canViewCosts. */
export const costField = decimalField.meta({[COST_FIELD_KEYWORD]: true}).optional();
export const nullableCostField = decimalField
  .nullable()
  .meta({[COST_FIELD_KEYWORD]: true})
  .optional();

/** Names a variant on a document line or a stock row. */
export const variantReferenceSchema = z.object({
  variantId: uuidField,
  productName: z.string(),
  attrs: attrsField,
  sku: z.string(),
});
export type VariantReference = z.infer<typeof variantReferenceSchema>;

export const PREVIEW_LINE_COUNT = 2;
/** What a list shows of a document's lines: the first PREVIEW_LINE_COUNT, and how many exist. */
export const linePreviewSchema = z.object({
  lineCount: z.int(),
  previewLines: z.array(z.object({productName: z.string(), attrs: attrsField, qty: z.int()})),
});
export type LinePreview = z.infer<typeof linePreviewSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}
