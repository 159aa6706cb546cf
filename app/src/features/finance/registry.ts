import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {LedgerEntryFormScreen} from './screens/LedgerEntryFormScreen';
import {LedgerScreen} from './screens/LedgerScreen';

const isPermitted = requirePermission('view_finance');

export const financeScreens: ScreenRegistry = {
  Ledger: {component: LedgerScreen, path: 'finance', isPermitted},
  LedgerEntryForm: {component: LedgerEntryFormScreen, path: 'finance/form', isPermitted},
};
