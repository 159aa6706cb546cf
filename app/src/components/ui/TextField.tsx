import {type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {createThemedStyles, FONTS, SPACING, useTheme} from '../../utils/theme';
import {Field, type FieldProps} from './Field';
import {IconButton} from './IconButton';
import {MAX_FONT_SCALE, Text} from './Text';

const VERBATIM_INPUT = {autoCapitalize: 'none', autoCorrect: false} as const;

/** An iOS number pad has no return key; with enterKeyHint it gets a Done button above it. */
const NUMBER_INPUT = {selectTextOnFocus: true, enterKeyHint: 'done'} as const;

const INPUT_PROPS_BY_KIND = {
  text: {},
  // iOS scrolls a multiline input clear of the keyboard only if the input does not scroll itself.
  multiline: {multiline: true, scrollEnabled: false},
  code: VERBATIM_INPUT,
  email: {...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email'},
  password: {...VERBATIM_INPUT, autoComplete: 'current-password'},
  decimal: {...NUMBER_INPUT, inputMode: 'decimal'},
  integer: {...NUMBER_INPUT, inputMode: 'numeric'},
} satisfies Record<string, TextInputProps>;

type InputKind = keyof typeof INPUT_PROPS_BY_KIND;

const CLEARABLE_KINDS: InputKind[] = ['text', 'code', 'email'];

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Selects the keyboard and the typing aids. */
  kind?: InputKind;
  /** A unit, such as "%" or a currency code. */
  suffix?: string;
  trailing?: ReactNode;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  style,
  kind = 'text',
  suffix,
  trailing,
  inputStyle,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const {value, readOnly, onChangeText, onFocus, onBlur} = inputProps;
  return (
    <Field {...{label, isLabelHidden, icon, hint, error, style, isFocused}} isReadOnly={readOnly}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholder}
        secureTextEntry={kind === 'password' && !isRevealed}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, kind === 'multiline' && styles.multiline, inputStyle]}
      />
      {Boolean(suffix) && (
        <Text variant="label" color="textSecondary" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {CLEARABLE_KINDS.includes(kind) && Boolean(value) && !readOnly && (
        <IconButton
          icon="close"
          label="Clear"
          color="placeholder"
          iconSize={18}
          tabIndex={-1}
          onPress={() => onChangeText?.('')}
        />
      )}
      {kind === 'password' && (
        <IconButton
          icon={isRevealed ? 'visibility-off' : 'visibility'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color="textSecondary"
          iconSize={20}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {trailing}
    </Field>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: SPACING.md,
      fontFamily: FONTS.regular,
      fontSize: 16,
      color: colors.text,
      // Field draws the focus ring.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {minHeight: 84, paddingVertical: SPACING.md, textAlignVertical: 'top'},
    suffix: {paddingRight: SPACING.md},
  }),
);
