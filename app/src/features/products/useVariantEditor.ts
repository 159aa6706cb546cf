import type {Product} from '@plumtill/domain';
import {useCallback, useMemo, useState} from 'react';

import {type AttributeDraft, createAttributeDraft, toEditedAttribute} from './attributeDrafts';
import {
  type BaseAmounts,
  buildVariantInput,
  getDefaultTexts,
  type VariantEdit,
} from './variantFields';
import {planVariantRows, type VariantRow} from './variantRows';

/** The one row of a new product without attributes. */
const INITIAL_ROW = {stableAttrs: {}, editKey: 'initial'};

/** The attributes and variants of the product form. What is untouched follows a refetch. */
export function useVariantEditor(product: Product | undefined, initialBarcode?: string) {
  const [editedDrafts, setAttributeDrafts] = useState<AttributeDraft[]>();
  const [editedNewRows, setEditedNewRows] = useState(initialBarcode ? [INITIAL_ROW] : []);
  const [initialEdits] = useState<Record<string, VariantEdit>>({
    [INITIAL_ROW.editKey]: {barcode: initialBarcode},
  });
  const [edits, setEdits] = useState(initialEdits);

  const attributeDrafts = useMemo(
    () =>
      editedDrafts ??
      product?.attributes.map(saved => createAttributeDraft(saved.name, saved)) ??
      [],
    [editedDrafts, product],
  );
  const plan = useMemo(
    () => planVariantRows(product, attributeDrafts, editedNewRows),
    [product, attributeDrafts, editedNewRows],
  );

  const editRows = useCallback((rows: VariantRow[], change: VariantEdit) => {
    setEdits(current => ({
      ...current,
      ...Object.fromEntries(rows.map(({editKey}) => [editKey, {...current[editKey], ...change}])),
    }));
    setEditedNewRows(current => {
      const editKeys = new Set(current.map(row => row.editKey));
      const addedRows = rows.filter(row => !row.variant && !editKeys.has(row.editKey));
      return addedRows.length > 0 ? [...current, ...addedRows] : current;
    });
  }, []);

  /** Lists every row, so the index in a field error's path is the index of its row. */
  function buildInput(amounts: BaseAmounts) {
    return {
      attributes: attributeDrafts.map(toEditedAttribute),
      variants: plan.rows.map(({attrs, variant, editKey}) => {
        const {cost} = getDefaultTexts(product, variant, amounts);
        return {attrs, ...buildVariantInput(edits[editKey] ?? {}, cost, amounts.basePrice)};
      }),
    };
  }

  return {
    ...plan,
    attributeDrafts,
    edits,
    hasEditedAttributes: editedDrafts !== undefined,
    isDirty: editedDrafts !== undefined || edits !== initialEdits,
    setAttributeDrafts,
    editRows,
    buildInput,
  };
}
