import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { checkServer, serverAddress } from '../../features/auth/serverAddress';
import { SubmitButton, TextField, useForm } from '../../shared/forms';
import { useAccount } from '../../shared/session/account';
import { useAdapters } from '../../shared/session/dependencies';
import { Button, Column, Notice, Text } from '../../shared/ui';

const schema = z.object({ address: serverAddress });

/** Points the phone app at a server. The web app always talks to the one that served it. */
export function ServerForm({ onChosen }: { onChosen?(): void }): ReactElement {
  const { t } = useTranslation();
  const { defaultServerUrl } = useAdapters();
  const chosen = useAccount((state) => state.serverUrl);
  function choose(serverUrl: string | null): void {
    useAccount.setState({ serverUrl });
    onChosen?.();
  }
  const form = useForm({
    initialValues: { address: chosen ?? '' },
    schema,
    onSubmit: ({ address }) => checkServer(address).then(() => choose(address)),
  });

  return (
    <Column gap="md">
      <Text variant="bodyLarge">{t('auth.server.intro')}</Text>
      <TextField
        label={t('auth.server.address')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('address')}
      />
      {/^\s*http:/i.test(form.values.address) && (
        <Notice icon="lock-open-outline" text={t('auth.server.unencrypted')} />
      )}
      <SubmitButton
        form={{ ...form, failure: form.failure && t('auth.server.notFound') }}
        label={t('auth.server.connect')}
      />
      {chosen && defaultServerUrl ? (
        <Button kind="text" label={t('auth.server.useDefault')} onPress={() => choose(null)} />
      ) : null}
    </Column>
  );
}
