import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../../utils/theme';
import {FieldError} from './FieldError';
import {Icon} from './Icon';
import {ListCard} from './ListCard';
import {SpringPressable} from './SpringPressable';
import {Text} from './Text';

interface RadioListProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly {value: Value; label: string; description?: string}[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  error?: string;
}

export function RadioList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  error,
}: RadioListProps<Value>) {
  return (
    <View style={styles.container}>
      <FieldError message={error} />
      <View role="radiogroup" aria-label={label}>
        <ListCard>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <SpringPressable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(option.value)}
                style={styles.row}>
                <Icon
                  name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
                <View style={styles.text}>
                  <Text variant="strong">{option.label}</Text>
                  {Boolean(option.description) && (
                    <Text variant="detail" color="textSecondary">
                      {option.description}
                    </Text>
                  )}
                </View>
              </SpringPressable>
            );
          })}
        </ListCard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 6},
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});
