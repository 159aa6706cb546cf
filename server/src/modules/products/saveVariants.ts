import {normalizeBarcode, normalizeSku, type updateVariantSchema} from '@plumtill/domain';
import {eq, sql} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {matchAny} from '../../db/conditions';
import type {Transaction} from '../../db/database';
import {buildSearchText} from '../../db/search';
import {buildInsert, unnestRows} from '../../db/unnest';
import {applyCostLines} from '../costs/costWriter';
import type {VariantRow} from './getProduct';
import {variants} from './tables';
import {assertCodesUnique, generateMissingSkus} from './variantCodes';

export type VariantInput = z.output<typeof updateVariantSchema>;

type VariantFields = Pick<
  VariantRow,
  | 'id'
  | 'productId'
  | 'productName'
  | 'attrs'
  | 'combinationKey'
  | 'position'
  | 'sku'
  | 'barcode'
  | 'price'
  | 'lowStockLevel'
  | 'archived'
> & {
  /** The entered cost of a new variant, or a manual change of a stored variant's avgCost. */
  cost?: string;
};

export type VariantDraft = ReturnType<typeof buildVariantDraft>;

const EDITABLE_COLUMNS = {
  attrs: variants.attrs,
  combinationKey: variants.combinationKey,
  position: variants.position,
  sku: variants.sku,
  normalizedSku: variants.normalizedSku,
  barcode: variants.barcode,
  normalizedBarcode: variants.normalizedBarcode,
  searchText: variants.searchText,
  price: variants.price,
  lowStockLevel: variants.lowStockLevel,
  archived: variants.archived,
};
type EditableField = keyof typeof EDITABLE_COLUMNS;
type EditedRow = Pick<VariantRow, EditableField | 'id'>;

/** Applies input to fields. pathPrefix locates input in the request body, for field errors. */
export function buildVariantDraft(
  fields: VariantFields,
  input: VariantInput = {},
  pathPrefix = '',
) {
  const sku = input.sku ?? fields.sku;
  const barcode = input.barcode === undefined ? fields.barcode : input.barcode;
  return {
    ...fields,
    sku,
    barcode,
    price: input.price ?? fields.price,
    cost: input.cost ?? fields.cost,
    lowStockLevel: input.lowStockLevel ?? fields.lowStockLevel,
    archived: input.archived ?? fields.archived,
    codePaths: {
      sku: sku === fields.sku ? undefined : `${pathPrefix}sku`,
      barcode: barcode === fields.barcode ? undefined : `${pathPrefix}barcode`,
    },
  };
}

function addDerivedFields(draft: VariantDraft) {
  const {productName, attrs, sku, barcode} = draft;
  const normalizedBarcode = barcode && normalizeBarcode(barcode);
  return {
    ...draft,
    normalizedSku: normalizeSku(sku),
    normalizedBarcode,
    searchText: buildSearchText(productName, ...Object.values(attrs), sku, normalizedBarcode),
  };
}

function serializeEditableFields(row: EditedRow): string {
  return JSON.stringify(Object.keys(EDITABLE_COLUMNS).map(field => row[field as EditableField]));
}

async function updateRows(tx: Transaction, rows: EditedRow[]): Promise<void> {
  const ids = rows.map(row => row.id);
  // Unique indexes are checked row by row, so two variants can swap a code only via a third value.
  await tx
    .update(variants)
    .set({combinationKey: null, normalizedBarcode: null, normalizedSku: sql`' ' || id`})
    .where(matchAny(variants.id, ids));
  const {source, columns} = unnestRows('input', rows, {...EDITABLE_COLUMNS, id: variants.id});
  const {id, ...values} = columns;
  await tx.update(variants).set(values).from(source).where(eq(variants.id, id));
}

/** Inserts the drafts that are not in storedVariants, and updates those that differ. */
export async function saveVariants(
  tx: Transaction,
  context: MemberContext,
  drafts: VariantDraft[],
  storedVariants: readonly VariantRow[],
): Promise<void> {
  const {member} = context;
  await assertCodesUnique(tx, member, drafts);
  await generateMissingSkus(tx, member, drafts);

  const storedFields = new Map(storedVariants.map(row => [row.id, serializeEditableFields(row)]));
  const rows = drafts.map(addDerivedFields);
  const existingRows = rows.filter(row => storedFields.has(row.id));
  const changedRows = existingRows.filter(
    row => storedFields.get(row.id) !== serializeEditableFields(row),
  );
  if (changedRows.length > 0) {
    await updateRows(tx, changedRows);
  }
  const newRows = rows
    .filter(row => !storedFields.has(row.id))
    .map(row => ({...row, businessId: member.businessId, avgCost: row.cost ?? '0'}));
  await tx.execute(buildInsert(variants, newRows));

  const costLines = existingRows.flatMap(({id, cost}) =>
    cost ? {variantId: id, qty: 0, unitCost: cost} : [],
  );
  if (costLines.length > 0) {
    await applyCostLines(tx, context, {kind: 'manual'}, costLines);
  }
}
