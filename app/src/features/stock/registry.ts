import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const stockScreens: ScreenRegistry = {};
