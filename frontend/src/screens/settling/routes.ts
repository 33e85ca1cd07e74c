import { route } from '../../shared/navigation/route';

export const settlingRoutes = {
  SettleUp: route('groups/:groupId/settle', () => import('./SettleUpScreen')),
  NewPayment: route('groups/:groupId/settle/pay', () => import('./NewPaymentScreen')),
  Payment: route('groups/:groupId/payments/:paymentId', () => import('./PaymentScreen')),
  Iban: route('settings/iban', () => import('./IbanScreen')),
};
