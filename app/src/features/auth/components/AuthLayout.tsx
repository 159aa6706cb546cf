import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton, Text} from '../../../components/ui';
import {createThemedStyles, RADIUS, SIZES, SPACING} from '../../../utils/theme';
import {Logo} from './Logo';

interface AuthLayoutProps {
  title: string;
  message?: string;
  /** Shows the large logo in place of the back button. */
  isInitialScreen?: boolean;
  children: ReactNode;
}

export function AuthLayout({title, message, isInitialScreen, children}: AuthLayoutProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, {paddingTop: insets.top}]}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {!isInitialScreen ? (
          <View style={styles.compactHeader}>
            <IconButton
              icon="arrow-back"
              label="Back"
              color="onHeader"
              onPress={() => navigation.dispatch(StackActions.popTo('SignIn'))}
              style={styles.backButton}
            />
            <Logo size={32} />
            <Text variant="title" color="onHeader">
              Plumtill
            </Text>
          </View>
        ) : (
          <View style={styles.largeHeader}>
            <View style={styles.brand}>
              <Logo size={56} />
              <Text variant="display" color="onHeader">
                Plumtill
              </Text>
            </View>
            <Text color="onHeaderSecondary" align="center">
              Sales, stock and cash, in every branch
            </Text>
          </View>
        )}
        <View style={[styles.panel, {paddingBottom: insets.bottom}]}>
          <View style={styles.form}>
            <View style={styles.introduction}>
              <Text role="heading" variant="figure">
                {title}
              </Text>
              {Boolean(message) && <Text color="textSecondary">{message}</Text>}
            </View>
            {children}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.header},
    content: {flexGrow: 1},
    compactHeader: {
      minHeight: SIZES.header + SPACING.md,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
    },
    backButton: {position: 'absolute', left: SPACING.xs},
    largeHeader: {
      flexGrow: 4,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      padding: SPACING.lg,
    },
    brand: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
    panel: {
      flexGrow: 1,
      alignItems: 'center',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.page,
    },
    form: {width: '100%', maxWidth: 440, gap: SPACING.lg, padding: SPACING.xl},
    introduction: {gap: SPACING.xs},
  }),
);
