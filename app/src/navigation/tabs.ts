import type {IconName} from '../components/ui';
import type {TabParamList} from './routes';

/** In display order. A tab's route name is also its label. */
export const TABS: {name: keyof TabParamList; icon: IconName}[] = [
  {name: 'Home', icon: 'home'},
  {name: 'Sales', icon: 'receipt-long'},
  {name: 'Sell', icon: 'point-of-sale'},
  {name: 'Purchases', icon: 'local-shipping'},
  {name: 'More', icon: 'menu'},
];
