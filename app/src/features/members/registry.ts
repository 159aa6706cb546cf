import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const memberScreens: ScreenRegistry = {};
