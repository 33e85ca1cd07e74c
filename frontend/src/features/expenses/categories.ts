import type { GroupCategory } from '@fairpenny/core/tables';
import type { IconName } from '../../shared/ui';

/** Their names are the texts under `common.categories`. */
export const CATEGORY_ICONS: Record<GroupCategory, IconName> = {
  general: 'receipt-text-outline',
  groceries: 'cart-outline',
  dining: 'silverware-fork-knife',
  transport: 'train-car',
  lodging: 'bed-outline',
  rent: 'key-outline',
  utilities: 'lightning-bolt-outline',
  household: 'sofa-outline',
  entertainment: 'ticket-outline',
  shopping: 'shopping-outline',
  health: 'heart-pulse',
  gifts: 'gift-outline',
};
