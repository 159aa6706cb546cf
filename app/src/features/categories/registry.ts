import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {CategoryFormScreen} from './screens/CategoryFormScreen';
import {CategoryTreeScreen} from './screens/CategoryTreeScreen';

const access = {isPermitted: requirePermission('manage_products'), isBranchOptional: true};

export const categoryScreens: ScreenRegistry = {
  Categories: {component: CategoryTreeScreen, path: 'categories', ...access},
  CategoryForm: {component: CategoryFormScreen, path: 'categories/form', ...access},
};
