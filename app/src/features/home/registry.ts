import type {ScreenRegistry} from '../../navigation/screenDefinition';
import {TodayScreen} from './screens/TodayScreen';

export const homeScreens: ScreenRegistry = {
  Home: {component: TodayScreen, path: '', isBranchOptional: true},
};
