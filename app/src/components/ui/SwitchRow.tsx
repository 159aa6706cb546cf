import {Pressable, StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-switch';

import {SIZES, SPACING, useTheme} from '../../utils/theme';
import {Text} from './Text';

/** Switch forwards these to its touchable, but does not declare them. */
const DECORATIVE_SWITCH_PROPS = {focusable: false, accessible: false};

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The row is the control, because Switch exposes no checked state to assistive technology. */
export function SwitchRow({label, description, value, onChange, disabled}: SwitchRowProps) {
  const {colors} = useTheme();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.text}>
        <Text variant="strong">{label}</Text>
        {Boolean(description) && (
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View aria-hidden style={[styles.switch, disabled && styles.disabled]}>
        <Switch
          {...DECORATIVE_SWITCH_PROPS}
          value={value}
          circleSize={24}
          barHeight={30}
          switchWidthMultiplier={2.1}
          switchLeftPx={2.4}
          switchRightPx={2.4}
          circleBorderWidth={0}
          renderActiveText={false}
          renderInActiveText={false}
          backgroundActive={colors.accent}
          backgroundInactive={colors.switchTrack}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  text: {flex: 1},
  switch: {pointerEvents: 'none'},
  disabled: {opacity: 0.4},
});
