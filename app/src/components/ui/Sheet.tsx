import {type ReactNode, useEffect, useState} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, RADIUS, SIZES, SPACING, useIsWideLayout} from '../../utils/theme';
import {IconButton} from './IconButton';
import {ModalLayer} from './ModalLayer';
import {OverlayHost, useOpenSheetCount} from './OverlayHost';
import {SlideIn} from './SlideIn';
import {Text} from './Text';

const MODAL_DISMISSAL_DURATION_MS = 100;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  isVisible?: boolean;
  /** False for content that scrolls itself; the sheet then takes the full height, unpadded. */
  isScrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** iOS drops a modal that is presented while the one that it replaces is being dismissed. */
function useIsPresentationDeferred(): boolean {
  const [isDeferred, setIsDeferred] = useState(useOpenSheetCount() > 0 && Platform.OS === 'ios');
  useEffect(() => {
    if (isDeferred) {
      const timer = setTimeout(() => setIsDeferred(false), MODAL_DISMISSAL_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isDeferred]);
  return isDeferred;
}

export function Sheet({isVisible = true, ...props}: SheetProps) {
  return isVisible ? <VisibleSheet {...props} /> : null;
}

function VisibleSheet({
  title,
  subtitle,
  onClose,
  isScrollable = true,
  footer,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  if (useIsPresentationDeferred()) {
    return null;
  }
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the bottom inset.
          keyboardVerticalOffset={-insets.bottom}
          style={[
            styles.layout,
            isWideLayout && styles.wideLayout,
            {paddingTop: insets.top + SPACING.lg},
          ]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <SlideIn
            initialOffset={48}
            style={[
              styles.panel,
              isWideLayout && styles.widePanel,
              !isScrollable && styles.fill,
              {paddingBottom: insets.bottom},
            ]}>
            <View style={styles.header}>
              <View style={styles.fill}>
                <Text role="heading" aria-level={2} variant="title" numberOfLines={3}>
                  {title}
                </Text>
                {Boolean(subtitle) && (
                  <Text variant="detail" color="textSecondary" numberOfLines={3}>
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
            </View>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          </SlideIn>
        </KeyboardAvoidingView>
        <OverlayHost />
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    scrim: {flex: 1, backgroundColor: colors.scrim},
    layout: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
    wideLayout: {justifyContent: 'center'},
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: SIZES.sheet,
      overflow: 'hidden',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.page,
    },
    widePanel: {marginBottom: SPACING.lg, borderRadius: RADIUS.sheet},
    fill: {flex: 1},
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: SPACING.sm,
      paddingTop: SPACING.md,
      paddingLeft: SPACING.lg,
    },
    content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
    footer: {gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm},
  }),
);
