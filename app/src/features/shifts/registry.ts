import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {CashMovementScreen} from './screens/CashMovementScreen';
import {ShiftCloseScreen} from './screens/ShiftCloseScreen';
import {ShiftDetailScreen} from './screens/ShiftDetailScreen';
import {ShiftListScreen} from './screens/ShiftListScreen';
import {ShiftOpenScreen} from './screens/ShiftOpenScreen';

// A member who has lost `sell` can still read and close their own shifts.
export const shiftScreens: ScreenRegistry = {
  Shifts: {component: ShiftListScreen, path: 'shifts'},
  ShiftOpen: {
    component: ShiftOpenScreen,
    path: 'shifts/open',
    isPermitted: requirePermission('sell'),
  },
  ShiftDetail: {component: ShiftDetailScreen, path: 'shifts/:shiftId'},
  ShiftClose: {component: ShiftCloseScreen, path: 'shifts/:shiftId/close'},
  CashMovement: {
    component: CashMovementScreen,
    path: 'shifts/:shiftId/cash/:direction',
    isPermitted: requirePermission('sell', 'close_others_shift'),
  },
};
