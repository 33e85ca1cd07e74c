import type { SignInResponse } from '@fairpenny/core/api/auth';
import { useEffect, useState, type ReactElement } from 'react';
import { ForgottenStep } from './ForgottenStep';
import type { AuthFormProps } from './formProps';
import { PasswordStep } from './PasswordStep';
import { ResetStep } from './ResetStep';
import { SecondFactorStep } from './SecondFactorStep';
import { useTyped } from './useTyped';

type Stage = 'password' | 'forgotten' | 'reset' | { challenge: string };

/** Every way of signing in: the password or a mailed code, and then the second factor where there is one. */
export function SignInForm({ serverUrl, onSession, onType, email, password }: AuthFormProps): ReactElement {
  const [stage, setStage] = useState<Stage>('password');
  const [typed, type] = useTyped({ email, password });
  useEffect(() => onType?.(typed), [onType, typed]);

  const onAnswer = async (answer: SignInResponse): Promise<void> =>
    'challenge' in answer ? setStage(answer) : onSession(answer);
  const step = { ...typed, serverUrl, onType: type, onAnswer };
  const back = (): void => setStage('password');

  if (stage === 'password') return <PasswordStep {...step} onForgotten={() => setStage('forgotten')} />;
  if (stage === 'forgotten')
    return <ForgottenStep {...step} onSent={() => setStage('reset')} onBack={back} />;
  if (stage === 'reset') return <ResetStep {...step} onBack={back} />;
  return <SecondFactorStep {...step} challenge={stage.challenge} onBack={back} />;
}
