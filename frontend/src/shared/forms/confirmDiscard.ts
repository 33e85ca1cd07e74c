import { t } from 'i18next';
import { confirm } from '../ui';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: t('common.discardTitle'),
    text: t('common.discardText'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  });
