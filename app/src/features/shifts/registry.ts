import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {ShiftOpenScreen} from './screens/ShiftOpenScreen';

export const shiftScreens: ScreenRegistry = {
  ShiftOpen: {
    component: ShiftOpenScreen,
    path: 'shifts/open',
    isPermitted: requirePermission('sell'),
  },
};
