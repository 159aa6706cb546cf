import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const posScreens: ScreenRegistry = {};
