import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {PosScreen} from './screens/PosScreen';

export const posScreens: ScreenRegistry = {
  Sell: {component: PosScreen, path: 'sell', isPermitted: requirePermission('sell')},
};
