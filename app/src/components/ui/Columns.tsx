import {Children, createContext, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../utils/theme';

/** Tells a Card to grow to the height of the card beside it. */
export const IsInColumnContext = createContext(false);

/** Lays its children side by side, in equal widths. */
export function Columns({children}: {children: ReactNode}) {
  return (
    <IsInColumnContext value>
      <View style={styles.row}>
        {Children.map(children, child =>
          child ? <View style={styles.column}>{child}</View> : null,
        )}
      </View>
    </IsInColumnContext>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  column: {flex: 1},
});
