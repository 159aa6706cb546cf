import {formatAttrs, type VariantAttrs} from '@plumtill/domain';
import {StyleSheet, View} from 'react-native';

import {Text} from '../ui';

interface VariantNameLineProps {
  productName: string;
  attrs: VariantAttrs;
  textVariant: 'label' | 'detail';
}

/** Fills the rest of its row on one line, and truncates productName before the size and colour. */
export function VariantNameLine({productName, attrs, textVariant}: VariantNameLineProps) {
  const attrsLabel = formatAttrs(attrs);
  return (
    <View style={styles.line}>
      <Text variant={textVariant} numberOfLines={1} style={styles.productName}>
        {productName}
      </Text>
      {Boolean(attrsLabel) && (
        <Text variant={textVariant} numberOfLines={1} style={styles.attrs}>
          {`\u00A0(${attrsLabel})`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flex: 1, flexDirection: 'row'},
  productName: {flexShrink: 1},
  attrs: {flexShrink: 0, maxWidth: '60%'},
});
