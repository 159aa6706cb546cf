import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {Platform, Pressable, StyleSheet, View} from 'react-native';

import {createThemedStyles, FONTS, SPACING} from '../../utils/theme';
import {Button} from './Button';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';
import type {ChoiceProps} from './options';
import {Sheet} from './Sheet';
import {Text} from './Text';

export interface SelectProps<Value extends string> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  disabled,
  ...fieldProps
}: SelectProps<Value>) {
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  const {label} = fieldProps;
  const selectedOption = options.find(option => option.value === value);
  // The iOS picker is a wheel, which needs a sheet. Elsewhere it opens its own menu when pressed.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={pickedValue => {
        const pickedOption = options.find(option => option.value === pickedValue);
        if (pickedOption) {
          onChange(pickedOption.value);
        }
      }}
      onFocus={() => setIsActive(true)}
      onBlur={() => setIsActive(false)}
      style={!isWheel && styles.transparentPicker}
      itemStyle={styles.wheelItem}>
      {!selectedOption && <Picker.Item label={placeholder} value="" />}
      {options.map(option => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  return (
    <Field {...fieldProps} isFocused={isActive} isReadOnly={disabled}>
      <View aria-hidden style={styles.value}>
        <Text
          numberOfLines={1}
          color={selectedOption ? 'text' : 'textSecondary'}
          style={styles.valueText}>
          {selectedOption?.label ?? placeholder}
        </Text>
        {!disabled && <Icon name="expand-more" />}
      </View>
      {isWheel ? (
        <>
          <Pressable
            role="combobox"
            aria-label={label}
            aria-valuetext={selectedOption?.label}
            disabled={disabled}
            onPress={() => setIsActive(true)}
            style={StyleSheet.absoluteFill}
          />
          <Sheet
            title={label}
            isVisible={isActive}
            onClose={() => setIsActive(false)}
            footer={<Button label="Done" onPress={() => setIsActive(false)} />}>
            {picker}
          </Sheet>
        </>
      ) : (
        picker
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    value: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.md,
      paddingRight: SPACING.sm,
    },
    valueText: {flex: 1},
    transparentPicker: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      // TalkBack skips a view whose opacity is 0.
      opacity: Platform.OS === 'android' ? 0.01 : 0,
    },
    wheelItem: {fontFamily: FONTS.regular, color: colors.text},
  }),
);
