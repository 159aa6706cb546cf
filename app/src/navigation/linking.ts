import type {LinkingOptions} from '@react-navigation/native';
import {createURL} from 'expo-linking';
import {Linking} from 'react-native';

import {showToast} from '../store/overlayStore';
import {useSessionStore} from '../store/sessionStore';
import type {RootStackParamList} from './routes';
import {AUTH_SCREENS, type ScreenEntry, STACK_SCREENS, TAB_SCREENS} from './screenLists';

function getPathsByName(screens: ScreenEntry[]): Record<string, string> {
  return Object.fromEntries(screens.map(({name, path}) => [name, path]));
}

/** The screens of an invite and a password reset exist only while signed out. */
function acceptLink(url: string): boolean {
  const needsSignOut = url.includes('?token=') && useSessionStore.getState().profile !== null;
  if (needsSignOut) {
    showToast('Sign out first, then open the link again.', 'info');
  }
  return !needsSignOut;
}

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [createURL('/'), 'plumtill://'],
  filter: acceptLink,
  // The default times out after 150 ms, which can lose an invite link in a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // Gives a screen that a link opens something to go back to.
    initialRouteName: 'Tabs',
    screens: {
      ...getPathsByName([...AUTH_SCREENS, ...STACK_SCREENS]),
      Tabs: {screens: getPathsByName(TAB_SCREENS)},
    },
  },
};
