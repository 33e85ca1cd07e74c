import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pot } from '../../../features/budget/pots';
import { useSession } from '../../../shared/session/session';
import { Notice, useAction } from '../../../shared/ui';

export function DeletedPotNotice({ pot }: { pot: Pot }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const restore = useAction(() => store.edit((edit) => edit.restore('pots', [pot.row])));
  return (
    <Notice
      icon="trash-can-outline"
      text={t('budget.pots.isDeleted')}
      actions={[{ label: t('common.restore'), onPress: restore.run }]}
    />
  );
}
