import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button, FilterChips, SearchField, Section, Text} from '../../../components/ui';
import {formatCount} from '../../../utils/formatNumber';
import {SIZES, SPACING} from '../../../utils/theme';
import type {ProductFormModel} from '../useProductForm';
import {VARIANT_FIELD_NAMES, VARIANT_FIELDS, type VariantField} from '../variantFields';
import type {VariantRow} from '../variantRows';
import {BulkEditSheet} from './BulkEditSheet';

export type GridColumn = VariantField | 'availability';

const MAX_UNFILTERED_ROW_COUNT = 8;
const COLUMN_HINTS: Record<GridColumn, string> = {
  price: 'Change a price only where it differs.',
  cost: 'Each delivery updates the average cost.',
  barcode: 'Scan one after another: each scan moves to the next variant.',
  sku: 'Your online store orders by SKU.',
  lowStockLevel: 'Shows as low at this quantity or fewer.',
  availability: "Turn off a combination that you don't sell.",
};

interface VariantGridHeaderProps {
  form: ProductFormModel;
  visibleRows: VariantRow[];
  column: GridColumn;
  filter: string;
  onColumnChange: (column: GridColumn) => void;
  onFilterChange: (filter: string) => void;
}

export function listGridColumns({trackStock}: ProductFormModel): GridColumn[] {
  return [
    ...VARIANT_FIELD_NAMES.filter(name => trackStock || name !== 'lowStockLevel'),
    'availability',
  ];
}

export function VariantGridHeader({
  form,
  visibleRows,
  column,
  filter,
  onColumnChange,
  onFilterChange,
}: VariantGridHeaderProps) {
  const [isBulkEditing, setIsBulkEditing] = useState(false);
  const isNumeric = column === 'price' || column === 'cost' || column === 'lowStockLevel';
  return (
    <Section title={formatCount(form.rows.length, 'variant')}>
      {(form.rows.length > MAX_UNFILTERED_ROW_COUNT || filter !== '') && (
        <SearchField label="Find a variant" value={filter} onChangeText={onFilterChange} />
      )}
      <FilterChips
        label="Column"
        value={column}
        onChange={onColumnChange}
        options={listGridColumns(form).map(value => ({
          value,
          label: value === 'availability' ? 'On sale' : VARIANT_FIELDS[value].label,
        }))}
      />
      <View style={styles.hintRow}>
        <Text variant="detail" color="textSecondary" style={styles.hint}>
          {COLUMN_HINTS[column]}
        </Text>
        {isNumeric && visibleRows.length > 1 && (
          <Button
            label={`Set all ${visibleRows.length}`}
            variant="tonal"
            isCompact
            onPress={() => setIsBulkEditing(true)}
          />
        )}
      </View>
      {isNumeric && isBulkEditing && (
        <BulkEditSheet
          field={column}
          variantCount={visibleRows.length}
          onApply={text => form.setText(visibleRows, column, text)}
          onClose={() => setIsBulkEditing(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  hintRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  hint: {flex: 1},
});
