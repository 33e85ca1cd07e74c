import type { RowMeta } from '@fairpenny/core/tables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../shared/session/session';
import { Notice } from '../../shared/ui';

/** For an editor: says so once somebody else has replaced the version that it opened with. */
export function ChangedNotice({ row, since }: { row: RowMeta; since: string }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  return (
    row.version !== since && row.updatedBy !== userId && <Notice text={t('activity.changedMeanwhile')} />
  );
}
