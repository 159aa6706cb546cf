import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {type ReactNode, use} from 'react';
import {KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {createThemedStyles, SIZES, SPACING} from '../../utils/theme';
import {type HeaderAction, HeaderBar, Text} from '../ui';
import {BranchTitle} from './BranchTitle';
import {ConnectionBanner} from './ConnectionBanner';

interface ScreenProps {
  /** Without it, the header shows the active branch and the shift status. */
  title?: string;
  subtitle?: string;
  /** Replaces the back button; null removes it. */
  leadingAction?: HeaderAction | null;
  actions?: (HeaderAction | false | null | undefined)[];
  /** Fixed under the header: search and filters. */
  toolbar?: ReactNode;
  /** Fixed at the bottom: the main action. */
  footer?: ReactNode;
  /** False for content that scrolls and pads itself, such as a list. */
  isScrollable?: boolean;
  isFullWidth?: boolean;
  /** Without it, the offline banner calls the screen read-only. */
  isUsableOffline?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  leadingAction,
  actions = [],
  toolbar,
  footer,
  isScrollable = true,
  isFullWidth,
  isUsableOffline,
  onRefresh,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const bottomInsetStyle = {paddingBottom: bottomInset};
  const widthStyle = !isFullWidth && styles.cappedWidth;
  const backAction: HeaderAction | undefined =
    isTab || leadingAction === null
      ? undefined
      : {icon: 'arrow-back', label: 'Back', onPress: () => navigation.goBack()};

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <HeaderBar
        leadingAction={leadingAction ?? backAction}
        actions={actions.filter(action => !!action)}>
        {title === undefined ? (
          <BranchTitle />
        ) : (
          <Text role="heading" variant="title" color="onHeader" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="onHeaderSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </HeaderBar>
      <ConnectionBanner isUsableOffline={isUsableOffline} />
      <View
        style={[
          styles.fill,
          {paddingLeft: insets.left, paddingRight: insets.right},
          !footer && bottomInsetStyle,
        ]}>
        {Boolean(toolbar) && <View style={[styles.toolbar, widthStyle]}>{toolbar}</View>}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
            contentContainerStyle={[styles.content, widthStyle]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, widthStyle]}>{children}</View>
        )}
      </View>
      {Boolean(footer) && (
        <View style={[!isTab && styles.footerBar, bottomInsetStyle]}>
          <View style={[styles.footer, widthStyle]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.page},
    fill: {flex: 1},
    cappedWidth: {width: '100%', maxWidth: SIZES.content, alignSelf: 'center'},
    toolbar: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.xs,
    },
    content: {flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg},
    footerBar: {borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card},
    footer: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 10},
  }),
);
