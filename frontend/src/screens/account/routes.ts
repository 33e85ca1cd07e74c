import { route } from '../../shared/navigation/route';
import { AccountScreen } from './AccountScreen';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { TwoFactorScreen } from './TwoFactorScreen';

export const accountRoutes = {
  Account: route('settings/account', () => AccountScreen),
  ChangeEmail: route('settings/account/email', () => ChangeEmailScreen),
  ChangePassword: route('settings/account/password', () => ChangePasswordScreen),
  TwoFactor: route('settings/two-factor', () => TwoFactorScreen),
  DeleteAccount: route('settings/delete-account', () => DeleteAccountScreen),
};
