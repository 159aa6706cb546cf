import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const productScreens: ScreenRegistry = {};
