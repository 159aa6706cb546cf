import type {ScreenRegistry} from '../../navigation/screenDefinition';
import {AcceptInviteScreen} from './screens/AcceptInviteScreen';
import {ForgotPasswordScreen} from './screens/ForgotPasswordScreen';
import {ResetPasswordScreen} from './screens/ResetPasswordScreen';
import {SignInScreen} from './screens/SignInScreen';
import {SignUpScreen} from './screens/SignUpScreen';

export const authScreens: ScreenRegistry = {
  SignIn: {component: SignInScreen, path: 'sign-in'},
  SignUp: {component: SignUpScreen, path: 'sign-up'},
  AcceptInvite: {component: AcceptInviteScreen, path: 'invite'},
  ForgotPassword: {component: ForgotPasswordScreen, path: 'forgot-password'},
  ResetPassword: {component: ResetPasswordScreen, path: 'reset-password'},
};
