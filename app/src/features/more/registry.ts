import type {ScreenRegistry} from '../../navigation/screenDefinition';
import {MoreScreen} from './screens/MoreScreen';

export const moreScreens: ScreenRegistry = {
  More: {component: MoreScreen, path: 'more', isBranchOptional: true},
};
