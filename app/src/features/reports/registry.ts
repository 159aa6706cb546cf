import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {ReportScreen} from './screens/ReportScreen';

export const reportScreens: ScreenRegistry = {
  Reports: {
    component: ReportScreen,
    path: 'reports',
    isPermitted: requirePermission('view_reports'),
  },
};
