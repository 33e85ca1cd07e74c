import { tokenIn } from '@fairpenny/core/api/invites';
import { useLinkingURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { beginSession } from '../../features/auth/signIn';
import { useAccount } from '../../shared/session/account';
import { useAdapters } from '../../shared/session/dependencies';
import { Column, layoutStyles, Notice, Page, Scroller, Segments, Text } from '../../shared/ui';
import { Hero } from './Hero';
import { ServerForm } from './ServerForm';
import { ServerRow } from './ServerRow';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';
import { useTyped } from './useTyped';

const FORMS = { signIn: SignInForm, signUp: SignUpForm };
const MODES = ['signIn', 'signUp'] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { tokens, defaultServerUrl } = useAdapters();
  const serverUrl = useAccount((state) => state.serverUrl) ?? defaultServerUrl;
  const invited = tokenIn(useLinkingURL() ?? '') !== undefined;
  const [mode = invited ? 'signUp' : 'signIn', setMode] = useState<(typeof MODES)[number]>();
  const [typed, type] = useTyped({});
  const Form = FORMS[mode];

  return (
    <Page>
      <Scroller>
        <Column gap="lg" padY="md" style={[layoutStyles.centred, styles.column]}>
          <Hero />
          {invited && <Notice kind="good" icon="email-open-outline" text={t('auth.invited')} />}
          {serverUrl ? (
            <>
              <Segments
                tabs
                label={t('common.appName')}
                value={mode}
                onChange={setMode}
                options={MODES.map((value) => ({ value, label: t(`auth.${value}`) }))}
              />
              <Form
                {...typed}
                key={serverUrl}
                serverUrl={serverUrl}
                onType={type}
                onSession={(session) => beginSession(tokens, serverUrl, session)}
              />
              {Platform.OS !== 'web' && <ServerRow serverUrl={serverUrl} />}
            </>
          ) : (
            <ServerForm />
          )}
        </Column>
        <Text variant="bodySmall" tone="muted" align="center">
          {t('auth.promise')}
        </Text>
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, maxWidth: 420 } });
