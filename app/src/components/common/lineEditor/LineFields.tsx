import {
  costInputSchema,
  formatVariantName,
  nonNegativeQtyInputSchema,
  qtyInputSchema,
} from '@plumtill/domain';
import {useEffect, useRef} from 'react';
import {StyleSheet, type TextInput, View} from 'react-native';
import type {z} from 'zod';

import {createThemedStyles, FONTS, SIZES, SPACING} from '../../../utils/theme';
import {FieldError, IconButton, type TextFieldProps} from '../../ui';
import {GuardedTextField} from './GuardedTextField';
import {
  type EditorLine,
  incrementLine,
  type LineField,
  type LineStore,
  toCostedQty,
} from './lineStore';

/** On a small phone, a longer unitCost needs the width of the suffix. */
const MAX_SUFFIXED_COST_LENGTH = 7;

export interface LineProps {
  store: LineStore;
  line: EditorLine;
}

function LineInput({
  store,
  line,
  field,
  schema,
  ...props
}: LineProps & TextFieldProps & {field: LineField; schema: z.ZodType}) {
  const inputRef = useRef<TextInput>(null);
  const {key, [field]: text = ''} = line;

  // The list recycles this row for another line, which must not receive the next keystroke.
  useEffect(() => inputRef.current?.blur(), [key]);

  function validateText() {
    const message = text && schema.safeParse(text).error?.issues[0]?.message;
    if (message) {
      store.annotateLines([{key, errors: {[field]: message}}]);
    }
  }

  return (
    <GuardedTextField
      {...props}
      isLabelHidden
      ref={inputRef}
      value={text}
      onChangeText={newText => store.editLines([{key, [field]: newText}])}
      onBlur={validateText}
    />
  );
}

export function LineQtyField({minQty, ...props}: LineProps & {minQty: 0 | 1}) {
  const styles = useStyles();
  const {store, line} = props;
  const name = formatVariantName(line.variant);
  return (
    <View style={styles.qtyField}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          iconSize={20}
          label={`Decrease ${name}`}
          disabled={toCostedQty(line).qty <= minQty}
          onPress={() => incrementLine(store, line, -1)}
          style={styles.stepButton}
        />
        <LineInput
          {...props}
          field="qty"
          kind="integer"
          label={`Quantity of ${name}`}
          schema={minQty === 0 ? nonNegativeQtyInputSchema : qtyInputSchema}
          style={styles.fill}
          inputStyle={styles.qtyInput}
        />
        <IconButton
          icon="add"
          iconSize={20}
          label={`Increase ${name}`}
          onPress={() => incrementLine(store, line, 1)}
          style={styles.stepButton}
        />
      </View>
      <FieldError message={line.errors?.qty} />
    </View>
  );
}

export function LineCostField(props: LineProps) {
  const styles = useStyles();
  const {variant, errors, unitCost = ''} = props.line;
  return (
    <LineInput
      {...props}
      field="unitCost"
      kind="decimal"
      label={`Unit cost of ${formatVariantName(variant)}`}
      placeholder="Cost"
      suffix={unitCost.length > MAX_SUFFIXED_COST_LENGTH ? undefined : 'each'}
      schema={costInputSchema}
      error={errors?.unitCost}
      style={styles.costField}
      inputStyle={styles.costInput}
    />
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    fill: {flex: 1},
    qtyField: {width: 160, gap: 6},
    stepper: {flexDirection: 'row', gap: SPACING.xs},
    stepButton: {height: SIZES.control, backgroundColor: colors.tint},
    qtyInput: {paddingHorizontal: 0, textAlign: 'center', fontFamily: FONTS.bold},
    costField: {flex: 1, maxWidth: 200},
    costInput: {paddingHorizontal: 6, textAlign: 'right', fontFamily: FONTS.semiBold},
  }),
);
