import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const settingsScreens: ScreenRegistry = {};
