import { digitCode, recoveryCode, secondFactorRequest } from '@fairpenny/core/api/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callAuth } from '../../shared/api/api';
import { SubmitButton, useForm } from '../../shared/forms';
import { useAdapters } from '../../shared/session/dependencies';
import { Button } from '../../shared/ui';
import { CodeField, RecoveryCodeField } from './fields';
import type { StepProps } from './formProps';
import { Step } from './Step';

const FACTORS = {
  app: { Field: CodeField, schema: secondFactorRequest.extend({ code: digitCode }), other: 'recovery' },
  recovery: {
    Field: RecoveryCodeField,
    schema: secondFactorRequest.extend({ code: recoveryCode }),
    other: 'app',
  },
} as const;

type Factor = keyof typeof FACTORS;
type ChallengeProps = StepProps & { challenge: string };

function CodeForm({
  factor,
  serverUrl,
  challenge,
  onAnswer,
}: ChallengeProps & { factor: Factor }): ReactElement {
  const { t } = useTranslation();
  const { tokens } = useAdapters();
  const { Field, schema } = FACTORS[factor];
  const form = useForm({
    initialValues: { challenge, code: '' },
    schema,
    onSubmit: async (request) => onAnswer(await callAuth(serverUrl, tokens, '/auth/totp/verify', request)),
  });
  return (
    <>
      <Field autoFocus onSubmitEditing={form.submit} {...form.field('code')} />
      <SubmitButton form={form} label={t('auth.signIn')} />
    </>
  );
}

export function SecondFactorStep({ onBack, ...props }: ChallengeProps & { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const [factor, setFactor] = useState<Factor>('app');
  const { other } = FACTORS[factor];
  return (
    <Step title={t('auth.secondFactor.title')} text={t(`auth.secondFactor.ask.${factor}`)} onBack={onBack}>
      <CodeForm key={factor} factor={factor} {...props} />
      <Button kind="soft" label={t(`auth.secondFactor.use.${other}`)} onPress={() => setFactor(other)} />
    </Step>
  );
}
