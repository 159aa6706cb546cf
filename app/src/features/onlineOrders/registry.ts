import type {ScreenRegistry} from '../../navigation/screenDefinition';

export const onlineOrderScreens: ScreenRegistry = {};
