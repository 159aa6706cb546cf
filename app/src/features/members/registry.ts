import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {MemberFormScreen} from './screens/MemberFormScreen';
import {MemberListScreen} from './screens/MemberListScreen';

const isPermitted = requirePermission('manage_users');

export const memberScreens: ScreenRegistry = {
  Members: {component: MemberListScreen, path: 'users', isPermitted},
  MemberForm: {component: MemberFormScreen, path: 'users/form', isPermitted},
};
