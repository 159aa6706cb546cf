import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const moreScreens: ScreenRegistry = {};
