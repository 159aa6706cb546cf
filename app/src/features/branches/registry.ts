import type {ScreenRegistry} from '../../navigation/screenDefinition';
import {BranchPickerScreen} from './screens/BranchPickerScreen';

export const branchScreens: ScreenRegistry = {
  BranchPicker: {component: BranchPickerScreen, path: 'choose-branch', isBranchOptional: true},
};
