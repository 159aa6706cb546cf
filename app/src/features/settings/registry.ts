import type {ScreenRegistry} from '../../navigation/screenDefinition';
import {SettingsScreen} from './screens/SettingsScreen';

export const settingsScreens: ScreenRegistry = {
  Settings: {component: SettingsScreen, path: 'settings', isBranchOptional: true},
};
