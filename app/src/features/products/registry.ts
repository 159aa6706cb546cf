import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {ProductFormScreen} from './screens/ProductFormScreen';
import {ProductListScreen} from './screens/ProductListScreen';

const isPermitted = requirePermission('manage_products');

export const productScreens: ScreenRegistry = {
  Products: {component: ProductListScreen, path: 'products', isPermitted},
  ProductForm: {component: ProductFormScreen, path: 'products/form', isPermitted},
};
