import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../shared/ui';

export function RetryNotice({ text, retry }: { text: string; retry?(): unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice kind="error" text={text} actions={retry && [{ label: t('common.retry'), onPress: retry }]} />
  );
}
