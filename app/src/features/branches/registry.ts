import {isOwner, type ScreenRegistry} from '../../navigation/screenDefinition';
import {BranchFormScreen} from './screens/BranchFormScreen';
import {BranchListScreen} from './screens/BranchListScreen';
import {BranchPickerScreen} from './screens/BranchPickerScreen';

const OWNER_ACCESS = {isPermitted: isOwner, isBranchOptional: true};

export const branchScreens: ScreenRegistry = {
  BranchPicker: {component: BranchPickerScreen, path: 'choose-branch', isBranchOptional: true},
  Branches: {component: BranchListScreen, path: 'branches', ...OWNER_ACCESS},
  BranchForm: {component: BranchFormScreen, path: 'branches/form', ...OWNER_ACCESS},
};
