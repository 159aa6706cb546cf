import {StyleSheet, View} from 'react-native';

import {createThemedStyles, RADIUS, SIZES, SPACING} from '../../utils/theme';
import {Icon, SpringPressable, Text} from '../ui';

const MAX_INTEGER_DIGIT_COUNT = 10;
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_LABELS: Record<string, string> = {'.': 'Decimal point', Backspace: 'Delete digit'};

interface KeypadProps {
  /** Digits with at most one decimal point; empty before the first key. */
  value: string;
  onChange: (value: string) => void;
  /** The number of decimals; 0 for a quantity. */
  maxScale: number;
}

function applyKey(value: string, key: string, maxScale: number): string {
  if (key === 'Clear') {
    return '';
  }
  if (key === 'Backspace') {
    return value.slice(0, -1);
  }
  const nextValue = `0${value}${key}`.replace(/^0+(?=\d)/, '');
  const pattern = new RegExp(`^\\d{1,${MAX_INTEGER_DIGIT_COUNT}}(\\.\\d{0,${maxScale}})?$`);
  return pattern.test(nextValue) ? nextValue : value;
}

/** Enters a number without a text input, so that a scan cannot become part of it. */
export function Keypad({value, onChange, maxScale}: KeypadProps) {
  const styles = useStyles();
  const rows = [...DIGIT_ROWS, [maxScale > 0 ? '.' : 'Clear', '0', 'Backspace']];
  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      {rows.map(keys => (
        <View key={keys.join()} style={styles.row}>
          {keys.map(key => (
            <SpringPressable
              key={key}
              aria-label={KEY_LABELS[key]}
              onPress={() => onChange(applyKey(value, key, maxScale))}
              style={styles.key}>
              {key === 'Backspace' ? (
                <Icon name="backspace" size={22} color="primary" />
              ) : (
                <Text variant={key === 'Clear' ? 'strong' : 'figure'} weight="semiBold">
                  {key}
                </Text>
              )}
            </SpringPressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) =>
  StyleSheet.create({
    keypad: {gap: SPACING.sm},
    row: {flexDirection: 'row', gap: SPACING.sm},
    key: {
      flex: 1,
      minHeight: SIZES.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
  }),
);
