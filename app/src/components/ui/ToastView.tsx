import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {hideToast, useOverlayStore} from '../../store/overlayStore';
import {createThemedStyles, RADIUS, SIZES, SPACING} from '../../utils/theme';
import {IconBadge} from './IconBadge';
import {TONE_ICONS} from './Notice';
import {Text} from './Text';

const SUCCESS_DURATION_MS = 2500;
const DEFAULT_DURATION_MS = 5000;

export function ToastView() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    Toast.show({type: 'message', autoHide: false});
    const timer = setTimeout(
      hideToast,
      toast.tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const renderMessage = () => (
    <View accessible role="alert" style={styles.toast}>
      <IconBadge icon={TONE_ICONS[toast.tone]} tone={toast.tone} size={32} />
      <Text variant="label" style={styles.message}>
        {toast.message}
      </Text>
    </View>
  );
  return (
    <View style={styles.layer}>
      <Toast
        config={{message: renderMessage}}
        topOffset={insets.top + SPACING.xs}
        swipeable={false}
      />
    </View>
  );
}

// Touches pass through the toast, so it never blocks the header's buttons.
const useStyles = createThemedStyles(({colors, shadows}) =>
  StyleSheet.create({
    layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
    toast: {
      width: '92%',
      maxWidth: SIZES.sheet,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: 9,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
      pointerEvents: 'none',
    },
    message: {flex: 1},
  }),
);
