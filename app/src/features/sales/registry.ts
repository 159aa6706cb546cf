import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const saleScreens: ScreenRegistry = {};
