import { route } from '../../shared/navigation/route';
import { IbanScreen } from './IbanScreen';
import { NewPaymentScreen } from './NewPaymentScreen';
import { PaymentScreen } from './PaymentScreen';
import { SettleUpScreen } from './SettleUpScreen';

export const settlingRoutes = {
  SettleUp: route('groups/:groupId/settle', () => SettleUpScreen),
  NewPayment: route('groups/:groupId/settle/pay', () => NewPaymentScreen),
  Payment: route('groups/:groupId/payments/:paymentId', () => PaymentScreen),
  Iban: route('settings/iban', () => IbanScreen),
};
