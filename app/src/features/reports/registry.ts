import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const reportScreens: ScreenRegistry = {};
