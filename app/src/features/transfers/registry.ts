import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {TransferDetailScreen} from './screens/TransferDetailScreen';
import {TransferFormScreen} from './screens/TransferFormScreen';
import {TransferListScreen} from './screens/TransferListScreen';

const isPermitted = requirePermission('transfer');

export const transferScreens: ScreenRegistry = {
  Transfers: {component: TransferListScreen, path: 'transfers', isPermitted},
  TransferForm: {component: TransferFormScreen, path: 'transfers/form', isPermitted},
  TransferDetail: {component: TransferDetailScreen, path: 'transfers/:transferId', isPermitted},
};
