import {LIMITS, nonNegativeQtyInputSchema} from '@plumtill/domain';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, TextInput, View} from 'react-native';
import {z} from 'zod';

import {createThemedStyles, FONTS, RADIUS, SPACING, useTheme} from '../../utils/theme';
import {FieldError, IconButton} from '../ui';
import {MAX_FONT_SCALE} from '../ui/Text';
import {type FormFieldProps, useFormField} from './useFormField';

/** Parses the text of a FormCountField, in which blank means 0. */
export const countFieldSchema = z
  .string()
  .transform((text): string | number => text.trim() || 0)
  .pipe(nonNegativeQtyInputSchema);

interface FormCountFieldProps {
  /** The input's accessible name. */
  label: string;
  /** Limits the increase button only; the form's schema checks a typed count. */
  max?: number;
  /** Describes what is counted, to the left of the input. */
  children: ReactNode;
}

/** A count that can be typed or stepped. */
export function FormCountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  max = LIMITS.qty,
  children,
}: FormFieldProps<Values, Output> & FormCountFieldProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {ref, value, error, onChange} = useFormField(control, name);
  const count = countFieldSchema.safeParse(value).data ?? 0;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.description}>{children}</View>
        <View style={[styles.stepper, Boolean(error) && styles.invalid]}>
          <IconButton
            icon="remove"
            iconSize={20}
            label={`Decrease ${label}`}
            tabIndex={-1}
            disabled={count === 0}
            onPress={() => onChange(String(Math.min(count - 1, max) || ''))}
          />
          <TextInput
            ref={ref}
            aria-label={label}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholder="0"
            placeholderTextColor={colors.textSecondary}
            value={value}
            onChangeText={onChange}
            style={styles.input}
          />
          <IconButton
            icon="add"
            iconSize={20}
            label={`Increase ${label}`}
            tabIndex={-1}
            disabled={count >= max}
            onPress={() => onChange(String(count + 1))}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    container: {gap: SPACING.xs},
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
    description: {flex: 1},
    stepper: {flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.tint},
    invalid: {boxShadow: `0 0 0 2px ${colors.danger}`},
    input: {
      width: 48,
      padding: 0,
      textAlign: 'center',
      fontFamily: FONTS.bold,
      fontSize: 18,
      color: colors.primary,
      outlineColor: colors.accent,
    },
  }),
);
