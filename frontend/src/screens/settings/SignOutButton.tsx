import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../features/auth/signOut';
import { useUnsentReceiptCounts } from '../../features/receipts/queries';
import { useUnsyncedCounts } from '../../features/sync/status';
import { useFormat } from '../../shared/i18n/format';
import { useAdapters } from '../../shared/session/dependencies';
import { useSession } from '../../shared/session/session';
import { Button, Notice, Sheet, Text, useAction } from '../../shared/ui';

/** Signing out wipes the device. The sheet names whatever exists nowhere else, and follows sync while it is open. */
function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const adapters = useAdapters();
  const session = useSession();
  const leave = useAction(() => signOut(adapters, session));
  const unsent = { changes: useUnsyncedCounts(), receipts: useUnsentReceiptCounts() };
  const losses = (['changes', 'receipts'] as const).flatMap((kind) => {
    const count = unsent[kind].waiting + unsent[kind].refused;
    return count > 0 ? t(`settings.signOut.${kind}`, { count }) : [];
  });
  const loses = losses.length > 0;

  return (
    <Sheet
      title={t('settings.signOut.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            danger={loses}
            label={t(loses ? 'settings.signOut.anyway' : 'settings.signOut.label')}
            busy={leave.busy}
            onPress={leave.run}
          />
          <Button kind="soft" label={t('settings.signOut.stay')} onPress={onClose} />
        </>
      }
    >
      {loses ? (
        <Notice
          kind="error"
          icon="cloud-alert"
          text={t('settings.signOut.unsentText', { losses: format.list(losses) })}
        />
      ) : (
        <Text variant="bodyLarge">{t('settings.signOut.text')}</Text>
      )}
    </Sheet>
  );
}

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        icon="logout"
        label={t('settings.signOut.label')}
        onPress={() => setOpen(true)}
      />
      {open && <SignOutSheet onClose={() => setOpen(false)} />}
    </>
  );
}
