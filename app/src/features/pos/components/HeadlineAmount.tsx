import {View} from 'react-native';

import {FittedFigure, Text} from '../../../components/ui';
import type {ColorName} from '../../../utils/theme';

interface HeadlineAmountProps {
  label: string;
  amount: string;
  caption?: string;
  color: ColorName;
}

export function HeadlineAmount({label, amount, caption, color}: HeadlineAmountProps) {
  return (
    <View
      testID="headline-amount"
      accessible
      role="group"
      aria-label={`${label}: ${amount}`}
      aria-live="polite"
      accessibilityHint={caption}>
      <Text variant="strong" color="textSecondary" align="center">
        {label}
      </Text>
      <FittedFigure value={amount} maxFontSize={56} color={color} align="center" />
      {Boolean(caption) && (
        <Text variant="detail" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}
