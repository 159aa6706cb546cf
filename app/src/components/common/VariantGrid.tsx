import {
  type Attribute,
  formatAttrs,
  generateCombinations,
  getCombinationKey,
  type VariantAttrs,
} from '@plumtill/domain';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {SPACING} from '../../utils/theme';
import {Text} from '../ui';

const MIN_CELL_WIDTH = 50;
const CELL_GAP = 6;
const SHORT_LABEL_LENGTH = 4;
const ROW_LABEL_WIDTHS = {short: 44, long: 76};

interface VariantGridProps<Variant> {
  /** One product's variants, in the order of its attribute values. */
  variants: readonly Variant[];
  /** With one attribute the grid has no headings, and the cell shows label itself. */
  renderCell: (variant: Variant, label?: string) => ReactNode;
}

function listAttributes(variants: readonly {attrs: VariantAttrs}[]): Attribute[] {
  return Object.keys(variants[0]?.attrs ?? {}).map(name => ({
    name,
    values: [...new Set(variants.flatMap(({attrs}) => attrs[name] ?? []))],
  }));
}

/** Lays variants out by size and colour, with one table per value of any further attribute. */
export function VariantGrid<Variant extends {attrs: VariantAttrs}>({
  variants,
  renderCell,
}: VariantGridProps<Variant>) {
  // A phone has more room for rows than for columns.
  const [rows, columns, ...tableAttributes] = listAttributes(variants).sort(
    (first, second) => second.values.length - first.values.length,
  );
  if (!rows || !columns) {
    return (
      <View style={styles.wrappedCells}>
        {variants.map(variant => (
          <View key={formatAttrs(variant.attrs)} style={styles.wrappedCell}>
            {renderCell(variant, formatAttrs(variant.attrs))}
          </View>
        ))}
      </View>
    );
  }

  const variantsByKey = new Map(
    variants.map(variant => [getCombinationKey(variant.attrs), variant]),
  );
  const hasShortLabels = rows.values.every(value => value.length <= SHORT_LABEL_LENGTH);
  const labelStyle = {width: ROW_LABEL_WIDTHS[hasShortLabels ? 'short' : 'long']};
  const minWidth = labelStyle.width + columns.values.length * (MIN_CELL_WIDTH + CELL_GAP);

  function renderCombination(attrs: VariantAttrs) {
    const variant = variantsByKey.get(getCombinationKey(attrs));
    return variant && renderCell(variant);
  }

  return generateCombinations(tableAttributes).map(tableAttrs => (
    <View key={getCombinationKey(tableAttrs)}>
      {tableAttributes.length > 0 && <Text variant="heading">{formatAttrs(tableAttrs)}</Text>}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.table, {minWidth}]}>
        <View style={styles.row}>
          <View style={labelStyle} />
          {columns.values.map(value => (
            <Text key={value} variant="label" align="center" numberOfLines={2} style={styles.cell}>
              {value}
            </Text>
          ))}
        </View>
        {rows.values.map(rowValue => (
          <View key={rowValue} style={styles.row}>
            <Text variant="label" numberOfLines={2} style={labelStyle}>
              {rowValue}
            </Text>
            {columns.values.map(value => (
              <View key={value} style={styles.cell}>
                {renderCombination({...tableAttrs, [rows.name]: rowValue, [columns.name]: value})}
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  ));
}

const styles = StyleSheet.create({
  wrappedCells: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs},
  wrappedCell: {width: '33.33%', padding: SPACING.xs},
  table: {width: '100%', flexDirection: 'column', gap: CELL_GAP, padding: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: CELL_GAP},
  cell: {flex: 1},
});
