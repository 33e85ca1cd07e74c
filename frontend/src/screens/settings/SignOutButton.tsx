import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../features/auth/signOut';
import { useUnsentReceiptCounts } from '../../features/receipts/queries';
import { useUnsyncedCounts } from '../../features/sync/status';
import { useFormat } from '../../shared/i18n/format';
import { useAdapters } from '../../shared/session/dependencies';
import { useSession } from '../../shared/session/session';
import { Button, confirm, useAction, type Question } from '../../shared/ui';

/** Signing out wipes the device, so the question names whatever exists nowhere else. */
function useSignOutQuestion(): Question {
  const { t } = useTranslation();
  const format = useFormat();
  const unsent = { changes: useUnsyncedCounts(), receipts: useUnsentReceiptCounts() };
  const losses = (['changes', 'receipts'] as const).flatMap((kind) => {
    const count = unsent[kind].waiting + unsent[kind].refused;
    return count > 0 ? t(`settings.signOut.${kind}`, { count }) : [];
  });
  if (losses.length === 0)
    return {
      title: t('settings.signOut.title'),
      text: t('settings.signOut.text'),
      confirmLabel: t('settings.signOut.label'),
    };
  return {
    title: t('settings.signOut.unsentTitle'),
    text: t('settings.signOut.unsentText', { losses: format.list(losses) }),
    confirmLabel: t('settings.signOut.anyway'),
    cancelLabel: t('settings.signOut.stay'),
    danger: true,
  };
}

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const session = useSession();
  const question = useSignOutQuestion();
  const leave = useAction(() => signOut(adapters, session));
  return (
    <Button
      kind="outline"
      icon="logout"
      label={t('settings.signOut.label')}
      busy={leave.busy}
      onPress={async () => (await confirm(question)) && leave.run()}
    />
  );
}
