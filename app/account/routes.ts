import type { Routes } from '../navigation/types';
import { SettingsScreen } from './SettingsScreen';
import { SignInScreen } from './SignInScreen';

export type AccountParams = {
  Settings: undefined;
  /** Goes back to the screen below once the user is signed in. */
  SignIn: undefined;
};

export const accountRoutes: Routes<AccountParams> = {
  Settings: { component: SettingsScreen, title: 'Settings', path: 'app/settings' },
  SignIn: { component: SignInScreen, title: 'Sign in', path: 'app/sign-in' },
};
