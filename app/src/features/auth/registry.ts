import type {ScreenRegistry} from '../../navigation/screenDefinition';
import {SignInScreen} from './screens/SignInScreen';

export const authScreens: ScreenRegistry = {
  SignIn: {component: SignInScreen, path: 'sign-in'},
};
