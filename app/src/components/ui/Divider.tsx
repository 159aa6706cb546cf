import {StyleSheet, View} from 'react-native';

import {createThemedStyles} from '../../utils/theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({divider: {height: 1, backgroundColor: colors.divider}}),
);
