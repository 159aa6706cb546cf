import {createStore} from 'zustand';

import type {VariantEdit} from './variantFields';
import type {VariantRow} from './variantRows';

type EditedRow = Pick<VariantRow, 'editKey' | 'stableAttrs' | 'variant'> & {edit: VariantEdit};

interface VariantEditState {
  /** By editKey. */
  editedRows: ReadonlyMap<string, EditedRow>;
  isDirty: boolean;
  editRows: (rows: readonly VariantRow[], change: VariantEdit) => void;
}

/** One per form. Each row subscribes to its own edit, so a keystroke renders only that row. */
export function createVariantEditStore(initialBarcode: string | undefined) {
  const initialRow = {editKey: 'initial', stableAttrs: {}, edit: {barcode: initialBarcode}};
  return createStore<VariantEditState>((set, get) => ({
    editedRows: new Map(initialBarcode ? [[initialRow.editKey, initialRow]] : []),
    isDirty: false,
    editRows: (rows, change) => {
      const editedRows = new Map(get().editedRows);
      for (const row of rows) {
        const edit = {...editedRows.get(row.editKey)?.edit, ...change};
        editedRows.set(row.editKey, {...row, edit});
      }
      set({editedRows, isDirty: true});
    },
  }));
}
