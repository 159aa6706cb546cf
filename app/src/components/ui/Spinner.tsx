import {ActivityIndicator, StyleSheet} from 'react-native';

import {SPACING, useTheme} from '../../utils/theme';

export function Spinner() {
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: SPACING.xl}});
