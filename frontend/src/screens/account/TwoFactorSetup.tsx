import { enableTwoFactorRequest } from '@fairpenny/core/api/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { enableTwoFactor, useTwoFactorSetup } from '../../features/account/twoFactor';
import { PasswordField, SubmitButton, useForm } from '../../shared/forms';
import { Screen } from '../../shared/navigation/Screen';
import { useSession } from '../../shared/session/session';
import { Loaded, Section, Text } from '../../shared/ui';
import { CodeField } from '../auth/fields';
import { useNextField } from '../auth/useNextField';
import { AuthenticatorKey } from './AuthenticatorKey';

export function TwoFactorSetup({ onCodes }: { onCodes(codes: string[]): void }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const setup = useTwoFactorSetup();
  const [fromPassword, toCode] = useNextField();
  const form = useForm({
    initialValues: { password: '', code: '' },
    schema: enableTwoFactorRequest,
    onSubmit: (request) => enableTwoFactor(session, request).then(onCodes),
  });

  return (
    <Screen title={t('account.twoFactor.title')}>
      <Loaded read={setup}>
        {(key) => (
          <>
            <Text variant="bodyLarge">{t('account.twoFactor.intro')}</Text>
            <Section title={t('account.twoFactor.scan')}>
              <AuthenticatorKey {...key} />
            </Section>
            <Section title={t('account.twoFactor.confirm')}>
              <PasswordField label={t('auth.password')} {...fromPassword} {...form.field('password')} />
              <CodeField
                hint={t('account.othersSignIn')}
                onSubmitEditing={form.submit}
                {...toCode}
                {...form.field('code')}
              />
            </Section>
            <SubmitButton form={form} label={t('account.twoFactor.turnOn')} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
