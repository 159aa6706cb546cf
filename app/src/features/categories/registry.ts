import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const categoryScreens: ScreenRegistry = {};
