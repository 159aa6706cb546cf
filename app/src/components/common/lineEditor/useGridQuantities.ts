import {nonNegativeQtyInputSchema} from '@plumtill/domain';
import {useState} from 'react';

import type {CatalogVariant} from '../../../services/catalog/catalogTypes';
import type {LineStore} from './lineStore';

/** The typed quantity of each variant. An untouched cell shows the qty of its line in store. */
export function useGridQuantities(store: LineStore, variants: CatalogVariant[], minQty: 0 | 1) {
  const [typedQtys, setTypedQtys] = useState<Partial<Record<string, string>>>({});
  // Applies to the cells that have no typed quantity of their own.
  const [commonQty, setCommonQty] = useState('');

  const getQtyText = (variantId: string, texts = typedQtys) =>
    texts[variantId] ?? (commonQty || store.findLine(variantId)?.qty) ?? '';
  const setQtyText = ({variantId}: CatalogVariant, text: string) =>
    setTypedQtys(texts => ({...texts, [variantId]: text}));
  const cells = variants.map(variant => {
    const text = getQtyText(variant.variantId);
    const {data: qty, error} = nonNegativeQtyInputSchema.optional().safeParse(text || undefined);
    return {
      variant,
      attrs: variant.attrs,
      text,
      qty: qty === 0 && minQty > 0 ? undefined : qty,
      error: error?.issues[0]?.message,
    };
  });

  function incrementQty(variant: CatalogVariant) {
    setTypedQtys(texts => {
      const {data: qty = 0} = nonNegativeQtyInputSchema.safeParse(
        getQtyText(variant.variantId, texts),
      );
      return {...texts, [variant.variantId]: String(qty + 1)};
    });
  }

  const isDirty = commonQty !== '' || Object.keys(typedQtys).length > 0;
  return {cells, commonQty, isDirty, setCommonQty, setQtyText, incrementQty};
}
