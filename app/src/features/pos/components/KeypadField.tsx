import {StyleSheet, View} from 'react-native';

import {FieldError, FittedFigure, SpringPressable, Text} from '../../../components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../utils/theme';

interface KeypadFieldProps {
  label: string;
  value: string;
  /** The value that applies until a key is pressed. */
  placeholder: string;
  error?: string;
  /** For one of several fields that share a keypad. */
  selection?: {isSelected: boolean; onSelect: () => void};
}

/** Shows what the keypad has entered. */
export function KeypadField({label, value, placeholder, error, selection}: KeypadFieldProps) {
  const styles = useStyles();
  const Container = selection ? SpringPressable : View;
  const text = value || placeholder;
  return (
    <View style={styles.field}>
      <Container
        accessible
        role={selection ? 'radio' : 'group'}
        aria-label={`${label}: ${text}`}
        aria-checked={selection?.isSelected}
        onPress={selection?.onSelect}
        style={[
          styles.frame,
          selection?.isSelected !== false && styles.selected,
          Boolean(error) && styles.invalid,
        ]}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <FittedFigure value={text} maxFontSize={32} color={value ? 'text' : 'placeholder'} />
      </Container>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    field: {gap: SPACING.xs},
    frame: {
      paddingHorizontal: SPACING.md,
      paddingVertical: 6,
      borderWidth: 2,
      borderColor: colors.divider,
      borderRadius: RADIUS.control,
      backgroundColor: colors.card,
    },
    selected: {borderColor: colors.accent},
    invalid: {borderColor: colors.danger},
  }),
);
