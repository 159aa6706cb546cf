import type {Product} from '@plumtill/domain';
import {useMemo, useState} from 'react';
import {useStore} from 'zustand';

import {type AttributeDraft, createAttributeDraft, toEditedAttribute} from './attributeDrafts';
import {createVariantEditStore} from './variantEditStore';
import {type BaseAmounts, buildVariantInput, getDefaultTexts} from './variantFields';
import {planVariantRows} from './variantRows';

/** The attributes and variants of the product form. What is untouched follows a refetch. */
export function useVariantEditor(product: Product | undefined, initialBarcode?: string) {
  const [editedDrafts, setAttributeDrafts] = useState<AttributeDraft[]>();
  const [editStore] = useState(() => createVariantEditStore(initialBarcode));
  const hasEditedVariants = useStore(editStore, state => state.isDirty);
  const editRows = useStore(editStore, state => state.editRows);
  const hasEditedAttributes = editedDrafts !== undefined;

  const attributeDrafts = useMemo(
    () =>
      editedDrafts ??
      product?.attributes.map(saved => createAttributeDraft(saved.name, saved)) ??
      [],
    [editedDrafts, product],
  );
  const plan = useMemo(() => {
    const editedNewRows = [...editStore.getState().editedRows.values()].filter(row => !row.variant);
    return planVariantRows(product, attributeDrafts, editedNewRows);
  }, [product, attributeDrafts, editStore]);

  /** Lists every row, so the index in a field error's path is the index of its row. */
  function buildInput(amounts: BaseAmounts) {
    const {editedRows} = editStore.getState();
    return {
      attributes: attributeDrafts.map(toEditedAttribute),
      variants: plan.rows.map(({attrs, variant, editKey}) => {
        const {cost} = getDefaultTexts(product, variant, amounts);
        const edit = editedRows.get(editKey)?.edit ?? {};
        return {attrs, ...buildVariantInput(edit, cost, amounts.basePrice)};
      }),
    };
  }

  return {
    ...plan,
    attributeDrafts,
    editStore,
    hasEditedAttributes,
    isDirty: hasEditedAttributes || hasEditedVariants,
    setAttributeDrafts,
    editRows,
    buildInput,
  };
}
