import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const purchaseScreens: ScreenRegistry = {};
