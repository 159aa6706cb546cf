import {useStore} from 'zustand';

import type {ProductFormModel} from './useProductForm';
import {getDefaultTexts, type VariantErrors} from './variantFields';
import type {VariantRow} from './variantRows';

export function useVariantRow(form: ProductFormModel, row: VariantRow) {
  const edit = useStore(form.editStore, state => state.editedRows.get(row.editKey)?.edit) ?? {};
  const errors: VariantErrors = form.variantErrors?.[form.rows.indexOf(row)] ?? {};
  const defaultTexts = getDefaultTexts(form.product, row.variant, form);
  return {edit, errors, values: {...defaultTexts, archived: row.isArchived, ...edit}};
}
