import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { beginSession } from '../../features/auth/signIn';
import { useAccount } from '../../shared/session/account';
import { useAdapters } from '../../shared/session/dependencies';
import { Column, Logo, Page, Scroller, Segments, Text } from '../../shared/ui';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';

const FORMS = { signIn: SignInForm, signUp: SignUpForm };
const MODES = ['signIn', 'signUp'] as const;

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { tokens, defaultServerUrl } = useAdapters();
  const serverUrl = useAccount((state) => state.serverUrl) ?? defaultServerUrl;
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const Form = FORMS[mode];
  return (
    <Page>
      <Scroller>
        <Column align="center" gap="sm" padY="xl">
          <Logo size={72} />
          <Text role="heading" variant="headlineLarge">
            {t('common.appName')}
          </Text>
          <Text variant="bodyLarge" tone="muted" align="center">
            {t('auth.tagline')}
          </Text>
        </Column>
        <Segments
          tabs
          label={t('common.appName')}
          value={mode}
          onChange={setMode}
          options={MODES.map((value) => ({ value, label: t(`auth.${value}`) }))}
        />
        <Form serverUrl={serverUrl} onSession={(session) => beginSession(tokens, serverUrl, session)} />
      </Scroller>
    </Page>
  );
}
