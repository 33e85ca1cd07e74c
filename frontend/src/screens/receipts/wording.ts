import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Receipt } from '../../features/receipts/receipts';
import type { Upload } from '../../features/receipts/unsent';
import type { IconName } from '../../shared/ui';

export const labelOf = ({ name }: Receipt, number: number): string =>
  name || t('receipts.numbered', { number });

/** Full storage can be freed. A file that the server cannot read stays so. */
export const mayHelpToRetry = ({ uploadState, error }: Upload): boolean =>
  uploadState === 'failed' || error?.code === 'storage_full';

/** A browser downloads a file, where a phone opens its share sheet. */
export const shareLook = (): { icon: IconName; label: string } =>
  Platform.OS === 'web'
    ? { icon: 'download-outline', label: t('receipts.download') }
    : {
        icon: Platform.OS === 'ios' ? 'export-variant' : 'share-variant-outline',
        label: t('receipts.share'),
      };
