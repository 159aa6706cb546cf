import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {useFieldFocusTracking} from '../../store/fieldFocusStore';
import {createThemedStyles, RADIUS, SIZES, SPACING} from '../../utils/theme';
import {FieldError} from './FieldError';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface FieldProps {
  label: string;
  /** label then serves only as the accessible name. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, border and message around an input. */
export function Field({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  style,
  isFocused,
  isReadOnly,
  children,
}: FieldProps & {isFocused: boolean; isReadOnly?: boolean; children: ReactNode}) {
  const styles = useStyles();
  useFieldFocusTracking(isFocused);
  return (
    // React Native reparents the children of a view that it starts or stops flattening, as when
    // style changes its opacity. That would blur the input.
    <View collapsable={false} style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.frame,
          isReadOnly && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color={isFocused ? 'primary' : 'textSecondary'} />
          </View>
        )}
        {children}
      </View>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    field: {gap: 6},
    frame: {
      minHeight: SIZES.control,
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.control,
      backgroundColor: colors.card,
    },
    readOnly: {backgroundColor: colors.neutralTint},
    focused: {borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}`},
    invalid: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
    icon: {paddingLeft: SPACING.md},
  }),
);
