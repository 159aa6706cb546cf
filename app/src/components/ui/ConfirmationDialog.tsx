import {Platform, ScrollView, StyleSheet, View} from 'react-native';

import {resolveConfirmation, useOverlayStore} from '../../store/overlayStore';
import {createThemedStyles, RADIUS, SPACING} from '../../utils/theme';
import {Button} from './Button';
import {KeyboardDismissal, ModalLayer, type ModalLayerProps} from './ModalLayer';
import {Text} from './Text';

function InlineLayer({onRequestClose, children}: ModalLayerProps) {
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}>
      <KeyboardDismissal />
      {children}
    </View>
  );
}

/**
 * An answer often closes the sheet under the dialog too. When two stacked modals close together,
 * iOS dismisses only the upper one, and the other then blocks every touch.
 */
const DialogLayer = Platform.OS === 'ios' ? InlineLayer : ModalLayer;

/**
 * The scrim takes the initial focus, so a scanner's Enter key presses no button. Android reads -1
 * as not focusable at all.
 */
const SCRIM_TAB_INDEX = Platform.OS === 'android' ? 0 : -1;

export function ConfirmationDialog() {
  const styles = useStyles();
  const confirmation = useOverlayStore(state => state.confirmation);
  if (!confirmation) {
    return null;
  }
  const {title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive} = confirmation;
  return (
    <DialogLayer label={title} onRequestClose={() => resolveConfirmation(false)}>
      <View tabIndex={SCRIM_TAB_INDEX} style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.text}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {Boolean(message) && <Text color="textSecondary">{message}</Text>}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={cancelLabel}
              variant="outlined"
              onPress={() => resolveConfirmation(false)}
              style={styles.button}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'filled'}
              onPress={() => resolveConfirmation(true)}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </DialogLayer>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.xl,
      backgroundColor: colors.scrim,
    },
    dialog: {
      width: '100%',
      maxWidth: 400,
      maxHeight: '85%',
      gap: SPACING.xl,
      padding: SPACING.xl,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.card,
    },
    text: {gap: SPACING.sm},
    buttons: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.md},
    button: {flexGrow: 1, minWidth: 120, maxWidth: '100%'},
  }),
);
