import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const financeScreens: ScreenRegistry = {};
