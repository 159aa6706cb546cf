import type {Ref} from 'react';
import {StyleSheet, type TextInput, View} from 'react-native';

import {FieldError, SwitchRow, Text, TextField} from '../../../components/ui';
import {SIZES, SPACING} from '../../../utils/theme';
import type {ProductFormModel} from '../useProductForm';
import {useVariantRow} from '../useVariantRow';
import {VARIANT_FIELD_NAMES, VARIANT_FIELDS} from '../variantFields';
import type {VariantRow} from '../variantRows';
import {CostHistoryButton} from './CostHistoryButton';
import type {GridColumn} from './VariantGridHeader';

interface VariantGridRowProps {
  form: ProductFormModel;
  row: VariantRow;
  column: GridColumn;
  inputRef: Ref<TextInput>;
  onSubmitEditing: () => void;
}

export function VariantGridRow({
  form,
  row,
  column,
  inputRef,
  onSubmitEditing,
}: VariantGridRowProps) {
  const {values, errors} = useVariantRow(form, row);
  const {variant} = row;
  const activeCaption = form.product && !variant ? 'New' : undefined;
  const caption = values.archived ? 'Not on sale' : activeCaption;

  if (column === 'availability') {
    return (
      <View style={styles.cell}>
        <SwitchRow
          label={row.label}
          description={caption}
          value={!values.archived}
          onChange={isOnSale => form.editRows([row], {archived: !isOnSale})}
        />
      </View>
    );
  }
  const {label, kind, placeholder} = VARIANT_FIELDS[column];
  const otherInvalidField = VARIANT_FIELD_NAMES.find(field => field !== column && errors[field]);
  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.cell, styles.label]}>
          <Text variant="label" color={values.archived ? 'textSecondary' : 'text'}>
            {row.label}
          </Text>
          {caption && (
            <Text variant="caption" color={values.archived ? 'textSecondary' : 'success'}>
              {caption}
            </Text>
          )}
        </View>
        <TextField
          // A recycled row must not inherit the focus, or typing would go to another variant.
          key={row.key + column}
          ref={inputRef}
          label={`${label} of ${row.label}`}
          isLabelHidden
          kind={kind}
          placeholder={placeholder}
          suffix={kind === 'decimal' ? form.currency : undefined}
          value={values[column]}
          error={errors[column]?.message}
          trailing={column === 'cost' && variant && <CostHistoryButton variant={variant} />}
          selectTextOnFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={text => form.setText([row], column, text)}
          onSubmitEditing={onSubmitEditing}
          style={kind === 'code' ? styles.codeField : styles.numberField}
          inputStyle={kind === 'code' && styles.codeInput}
        />
      </View>
      {otherInvalidField && (
        <FieldError
          message={`${VARIANT_FIELDS[otherInvalidField].label}: ${errors[otherInvalidField]?.message}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  cell: {minHeight: SIZES.control, justifyContent: 'center'},
  label: {flex: 1},
  numberField: {width: '56%'},
  codeField: {width: '64%'},
  codeInput: {paddingRight: 0, fontSize: 14},
});
