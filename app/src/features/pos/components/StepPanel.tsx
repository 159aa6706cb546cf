import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {SPACING} from '../../../utils/theme';

export function StepPanel({footer, children}: {footer: ReactNode; children: ReactNode}) {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xs},
  footer: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
