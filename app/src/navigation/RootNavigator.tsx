import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator, type StackNavigationOptions} from '@react-navigation/stack';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ErrorBoundary} from '../components/common/ErrorBoundary';
import {useSessionStore} from '../store/sessionStore';
import {useTheme} from '../utils/theme';
import {LINKING} from './linking';
import {ScreenRegistryContext} from './screenDefinition';
import {ScreenGuard} from './ScreenGuard';
import {AUTH_SCREENS, STACK_SCREENS} from './screenLists';
import {SessionEffects} from './SessionEffects';
import {SIGNED_IN_SCREENS} from './signedInScreens';
import {TabNavigator} from './TabNavigator';

const Stack = createStackNavigator();
const STACK_OPTIONS: StackNavigationOptions = {headerShown: false, cardStyle: {flex: 1}};
/** Reachable before a branch is picked; queued sales can block signing out from the picker. */
const PICKER_ROUTES = ['BranchPicker', 'QueuedSales'];
const DOCUMENT_TITLE = {formatter: () => 'Plumtill'};

function AuthStack() {
  return (
    <Stack.Navigator initialRouteName="SignIn" screenOptions={STACK_OPTIONS}>
      {AUTH_SCREENS.map(({name, component}) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function SignedInStack() {
  const mustPickBranch = useSessionStore(
    state => state.branches.length > 0 && state.activeBranchId === null,
  );
  const screens = STACK_SCREENS.filter(({name}) => !mustPickBranch || PICKER_ROUTES.includes(name));
  return (
    <ScreenRegistryContext value={SIGNED_IN_SCREENS}>
      <SessionEffects />
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {!mustPickBranch && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {/* A change of navigationKey closes the picker once a branch is picked. */}
        <Stack.Group navigationKey={String(mustPickBranch)}>
          {screens.map(({name, component, access}) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              layout={({children}) => <ScreenGuard {...access}>{children}</ScreenGuard>}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </ScreenRegistryContext>
  );
}

function BlankPage({children}: {children: ReactNode}) {
  const backgroundColor = useTheme().colors.page;
  return <View style={[StyleSheet.absoluteFill, {backgroundColor}]}>{children}</View>;
}

export function RootNavigator() {
  const {isDark, colors} = useTheme();
  const memberId = useSessionStore(state => state.profile?.member.id);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.page},
  };
  return (
    <ErrorBoundary FallbackLayout={BlankPage}>
      <NavigationContainer linking={LINKING} theme={theme} documentTitle={DOCUMENT_TITLE}>
        {memberId ? <SignedInStack key={memberId} /> : <AuthStack />}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
