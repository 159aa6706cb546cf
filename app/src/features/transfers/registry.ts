import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const transferScreens: ScreenRegistry = {};
