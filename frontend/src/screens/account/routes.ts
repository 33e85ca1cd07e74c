import { route } from '../../shared/navigation/route';

export const accountRoutes = {
  Account: route('settings/account', () => import('./AccountScreen')),
  ChangeEmail: route('settings/account/email', () => import('./ChangeEmailScreen')),
  ChangePassword: route('settings/account/password', () => import('./ChangePasswordScreen')),
  TwoFactor: route('settings/two-factor', () => import('./TwoFactorScreen')),
  DeleteAccount: route('settings/delete-account', () => import('./DeleteAccountScreen')),
};
