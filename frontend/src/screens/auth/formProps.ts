import type { SessionResponse, SignInResponse } from '@fairpenny/core/api/auth';

export interface Typed {
  displayName?: string;
  email?: string;
  password?: string;
}

/** A form starts with what was typed before, and reports changes, so that moving between forms loses nothing. */
interface CarriesTyped extends Typed {
  serverUrl: string;
  onType?(typed: Typed): void;
}

export interface AuthFormProps extends CarriesTyped {
  onSession(session: SessionResponse): Promise<void>;
}

export interface StepProps extends CarriesTyped {
  onAnswer(answer: SignInResponse): Promise<void>;
}
