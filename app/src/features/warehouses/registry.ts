import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const warehouseScreens: ScreenRegistry = {};
