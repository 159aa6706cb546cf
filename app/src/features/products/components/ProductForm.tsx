import {normalizeSearchText, type Product, splitSearchTerms} from '@plumtill/domain';
import {useMemo, useRef, useState} from 'react';
import {Keyboard, StyleSheet, type TextInput, View} from 'react-native';

import {ItemList} from '../../../components/common/ItemList';
import {Screen} from '../../../components/common/Screen';
import {Button, Notice, Text} from '../../../components/ui';
import {SPACING} from '../../../utils/theme';
import {useProductForm} from '../useProductForm';
import type {VariantRow} from '../variantRows';
import {AttributeList} from './AttributeList';
import {ProductDetailFields} from './ProductDetailFields';
import {ProductRemoval} from './ProductRemoval';
import {SingleVariantFields} from './SingleVariantFields';
import {type GridColumn, listGridColumns, VariantGridHeader} from './VariantGridHeader';
import {VariantGridRow} from './VariantGridRow';

interface ProductFormProps {
  product?: Product;
  initialBarcode?: string;
}

/** Matches the starts of words, so "L" finds that size and not "Blue". */
function filterRows(rows: VariantRow[], filter: string): VariantRow[] {
  const terms = splitSearchTerms(filter);
  return rows.filter(row =>
    terms.every(term => normalizeSearchText(` ${row.label}`).includes(` ${term}`)),
  );
}

/** One virtualized list: the variants are its rows, and the rest of the form is its header. */
export function ProductForm({product, initialBarcode}: ProductFormProps) {
  const form = useProductForm(product, initialBarcode);
  const [selectedColumn, setColumn] = useState<GridColumn>(initialBarcode ? 'barcode' : 'price');
  const [filter, setFilter] = useState('');
  const inputsRef = useRef(new Map<string, TextInput>());
  const column = listGridColumns(form).includes(selectedColumn) ? selectedColumn : 'price';
  const singleRow = form.rows.find(row => !row.label);
  const gridRows = useMemo(
    () => (singleRow ? [] : filterRows(form.rows, filter)),
    [singleRow, form.rows, filter],
  );
  const hasGrid = !singleRow && form.rows.length > 0;

  function registerInput(key: string, input: TextInput | null) {
    if (input) {
      inputsRef.current.set(key, input);
    }
    return () => void inputsRef.current.delete(key);
  }

  function focusRow(index: number) {
    const input = inputsRef.current.get(gridRows[index]?.key ?? '');
    return input ? input.focus() : Keyboard.dismiss();
  }

  return (
    <Screen
      title={product ? 'Edit product' : 'New product'}
      isScrollable={false}
      footer={<Button label="Save product" isLoading={form.isPending} onPress={form.submit} />}>
      <ItemList
        items={gridRows}
        getKey={row => row.key}
        header={
          <View style={styles.header}>
            {product?.archived && (
              <Notice
                tone="neutral"
                icon="archive"
                title="Archived"
                message="It can't be sold or purchased until you restore it."
              />
            )}
            <ProductDetailFields control={form.control} product={product} />
            <AttributeList form={form} />
            {singleRow && <SingleVariantFields form={form} row={singleRow} />}
            {hasGrid && (
              <VariantGridHeader
                form={form}
                visibleRows={gridRows}
                column={column}
                filter={filter}
                onColumnChange={setColumn}
                onFilterChange={setFilter}
              />
            )}
          </View>
        }
        renderItem={(row, index) => (
          <VariantGridRow
            form={form}
            row={row}
            column={column}
            inputRef={input => registerInput(row.key, input)}
            onSubmitEditing={() => focusRow(index + 1)}
          />
        )}
        empty={
          <View>
            {hasGrid && (
              <Text color="textSecondary" align="center" style={styles.noMatch}>
                No variant matches “{filter}”.
              </Text>
            )}
          </View>
        }
        footer={product && <ProductRemoval product={product} onSuccess={form.closeForm} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.lg, paddingTop: SPACING.xs},
  noMatch: {paddingVertical: SPACING.xl},
});
