import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const shiftScreens: ScreenRegistry = {};
