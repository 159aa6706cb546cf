import {
  type FieldErrors,
  formatVariantName,
  normalizeBarcode,
  normalizeSearchText,
  normalizeSku,
  type VariantAttrs,
} from '@plumtill/domain';
import {and, eq, sql} from 'drizzle-orm';

import type {AuthenticatedMember} from '../../context';
import type {Transaction} from '../../db/database';
import {ValidationError} from '../../errors';
import {products, variants} from './tables';

interface CodedVariant {
  id: string;
  productId: string;
  productName: string;
  attrs: VariantAttrs;
  /** Empty until it is generated. */
  sku: string;
  barcode: string | null;
  /** The codes that the request changes, each with the path of its field. */
  codePaths: Partial<Record<CodeField, string>>;
}

type CodeField = keyof typeof CODE_FIELDS;

const CODE_FIELDS = {
  sku: {label: 'SKU', column: variants.normalizedSku, normalize: normalizeSku},
  barcode: {label: 'barcode', column: variants.normalizedBarcode, normalize: normalizeBarcode},
};

/** Names the variant that holds each normalized code. Variants in drafts are left out. */
async function findCodeHolders(
  tx: Transaction,
  {businessId}: AuthenticatedMember,
  drafts: readonly CodedVariant[],
  field: CodeField,
): Promise<Map<string, string>> {
  const {column, normalize} = CODE_FIELDS[field];
  const codes = drafts.flatMap(draft => (draft[field] ? normalize(draft[field]) : []));
  // The limit keeps this a lookup per code in the unique index, whatever the table's statistics.
  const holder = tx
    .select({id: variants.id, productName: products.name, attrs: variants.attrs})
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(and(eq(column, sql`code`), eq(variants.businessId, businessId)))
    .limit(1)
    .as('holder');
  const holders = await tx
    .select({
      code: sql<string>`code`,
      id: holder.id,
      productName: holder.productName,
      attrs: holder.attrs,
    })
    .from(sql`unnest(${sql.param(codes)}::text[]) as code`)
    .crossJoinLateral(holder);
  const draftIds = new Set(drafts.map(draft => draft.id));
  return new Map(
    holders.filter(({id}) => !draftIds.has(id)).map(row => [row.code, formatVariantName(row)]),
  );
}

/** 422 beside each changed SKU or barcode that another variant holds, naming that variant. */
export async function assertCodesUnique(
  tx: Transaction,
  member: AuthenticatedMember,
  drafts: readonly CodedVariant[],
): Promise<void> {
  const fieldErrors: FieldErrors = {};
  for (const field of ['sku', 'barcode'] as const) {
    const changedDrafts = drafts.filter(draft => draft.codePaths[field]);
    if (changedDrafts.length === 0) {
      continue;
    }
    const {label, normalize} = CODE_FIELDS[field];
    const holderNames = await findCodeHolders(tx, member, drafts, field);
    for (const draft of [...drafts.filter(({codePaths}) => !codePaths[field]), ...changedDrafts]) {
      const code = normalize(draft[field] ?? '');
      const holderName = holderNames.get(code);
      const fieldPath = draft.codePaths[field];
      if (holderName && fieldPath) {
        fieldErrors[fieldPath] = `${holderName} already has this ${label}`;
      } else if (code) {
        holderNames.set(code, formatVariantName(draft));
      }
    }
  }
  if (Object.keys(fieldErrors).length > 0) {
    throw new ValidationError(fieldErrors);
  }
}

/** Keeps only ASCII letters and digits, which every barcode symbology for labels can encode. */
function abbreviateText(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^a-z0-9]/g, '')
    .slice(0, 3);
}

/** "LIN-4F2A9-M-BLU". The part of productId separates products with similar names. */
function buildSkuStem({productId, productName, attrs}: CodedVariant): string {
  const parts = [
    abbreviateText(productName),
    productId.slice(-5),
    ...Object.values(attrs).map(abbreviateText),
  ];
  return parts.filter(Boolean).join('-').toUpperCase();
}

/** Sets each empty sku in drafts to an unused one, with a numeric suffix if its stem is taken. */
export async function generateMissingSkus(
  tx: Transaction,
  member: AuthenticatedMember,
  drafts: CodedVariant[],
): Promise<void> {
  const usedSkus = new Set(drafts.map(draft => normalizeSku(draft.sku)));
  const suffixes = new Map<string, number>();
  let pendingDrafts = drafts.filter(draft => !draft.sku);
  while (pendingDrafts.length > 0) {
    for (const draft of pendingDrafts) {
      const stem = buildSkuStem(draft);
      do {
        const suffix = (suffixes.get(stem) ?? 0) + 1;
        suffixes.set(stem, suffix);
        draft.sku = suffix === 1 ? stem : `${stem}-${suffix}`;
      } while (usedSkus.has(normalizeSku(draft.sku)));
      usedSkus.add(normalizeSku(draft.sku));
    }
    const holderNames = await findCodeHolders(tx, member, pendingDrafts, 'sku');
    pendingDrafts = pendingDrafts.filter(draft => holderNames.has(normalizeSku(draft.sku)));
  }
}
