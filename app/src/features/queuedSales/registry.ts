import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const queuedSaleScreens: ScreenRegistry = {};
