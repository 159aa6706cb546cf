import type {LinkingOptions} from '@react-navigation/native';
import {createURL} from 'expo-linking';

import type {RootStackParamList} from './routes';
import {AUTH_SCREENS, type ScreenEntry, STACK_SCREENS, TAB_SCREENS} from './screenLists';

function getPathsByName(screens: ScreenEntry[]): Record<string, string> {
  return Object.fromEntries(screens.map(({name, path}) => [name, path]));
}

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [createURL('/'), 'plumtill://'],
  config: {
    // Gives a screen that a link opens something to go back to.
    initialRouteName: 'Tabs',
    screens: {
      ...getPathsByName([...AUTH_SCREENS, ...STACK_SCREENS]),
      Tabs: {screens: getPathsByName(TAB_SCREENS)},
    },
  },
};
