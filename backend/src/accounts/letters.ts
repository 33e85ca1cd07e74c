import { CODE_MINUTES, type CodePurpose } from '@fairpenny/core/api/auth';
import type { Language } from '@fairpenny/core/languages';
import type { Letter } from '../mail/compose';
import { sendLetter, sendUnawaited } from '../mail/send';
import type { Services } from '../services';
import type { User } from './users';

export type Recipient = Pick<User, 'id' | 'email' | 'language'>;

type Warning = 'emailChanged' | 'passwordChanged' | 'twoFactorOn' | 'twoFactorOff';
type Wording = Pick<Letter, 'subject' | 'intro' | 'footnote'>;

const CONFIRM_HOURS = CODE_MINUTES.confirm / 60;

const WORDINGS: Record<Language, Record<CodePurpose | Warning, Wording>> = {
  en: {
    confirm: {
      subject: 'Confirm your address for Fairpenny',
      intro: 'To confirm that this address is yours, enter this code in Fairpenny under Settings:',
      footnote: `The code works once, for ${CONFIRM_HOURS} hours. If you did not create an account, ignore this e-mail.`,
    },
    reset: {
      subject: 'Your Fairpenny sign-in code',
      intro: 'Enter this code in Fairpenny to sign in and choose a new password:',
      footnote: `The code works once, for ${CODE_MINUTES.reset} minutes. Give it to nobody. If you did not ask for it, ignore this e-mail: your password stays as it is.`,
    },
    emailChanged: {
      subject: 'Your Fairpenny account has a new address',
      intro: 'The Fairpenny account that used this e-mail address now uses another one.',
      footnote: 'If it is your account and that was not you, tell whoever runs your Fairpenny server now.',
    },
    passwordChanged: {
      subject: 'Your Fairpenny password was changed',
      intro: 'Your password was changed, and your other devices have to sign in again.',
      footnote: 'If that was not you, choose “Forgot your password?” at sign-in now.',
    },
    twoFactorOn: {
      subject: 'Two-factor sign-in is on',
      intro: 'Signing in to Fairpenny now also takes a code from your authenticator app.',
      footnote: 'If that was not you, tell whoever runs your Fairpenny server now.',
    },
    twoFactorOff: {
      subject: 'Two-factor sign-in is off',
      intro: 'Your password alone now signs you in to Fairpenny.',
      footnote: 'If that was not you, change your password now and turn two-factor sign-in on again.',
    },
  },
  de: {
    confirm: {
      subject: 'Bestätige deine Adresse für Fairpenny',
      intro: 'Gib diesen Code in Fairpenny unter „Einstellungen“ ein, um deine Adresse zu bestätigen:',
      footnote: `Der Code gilt einmal und ${CONFIRM_HOURS} Stunden lang. Wenn du kein Konto erstellt hast, ignoriere diese E-Mail.`,
    },
    reset: {
      subject: 'Dein Anmeldecode für Fairpenny',
      intro: 'Gib diesen Code in Fairpenny ein, um dich anzumelden und ein neues Passwort zu wählen:',
      footnote: `Der Code gilt einmal und ${CODE_MINUTES.reset} Minuten lang. Gib ihn niemandem. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail: Dein Passwort bleibt, wie es ist.`,
    },
    emailChanged: {
      subject: 'Dein Fairpenny-Konto hat eine neue Adresse',
      intro: 'Das Fairpenny-Konto mit dieser E-Mail-Adresse nutzt jetzt eine andere.',
      footnote:
        'Wenn es dein Konto ist und du das nicht warst, wende dich jetzt an die Person, die deinen Fairpenny-Server betreibt.',
    },
    passwordChanged: {
      subject: 'Dein Fairpenny-Passwort wurde geändert',
      intro: 'Dein Passwort wurde geändert. Auf deinen anderen Geräten musst du dich neu anmelden.',
      footnote: 'Wenn du das nicht warst, wähle jetzt bei der Anmeldung „Passwort vergessen?“.',
    },
    twoFactorOn: {
      subject: 'Die Zwei-Faktor-Anmeldung ist an',
      intro:
        'Für die Anmeldung bei Fairpenny brauchst du jetzt auch einen Code aus deiner Authenticator-App.',
      footnote:
        'Wenn du das nicht warst, wende dich jetzt an die Person, die deinen Fairpenny-Server betreibt.',
    },
    twoFactorOff: {
      subject: 'Die Zwei-Faktor-Anmeldung ist aus',
      intro: 'Für die Anmeldung bei Fairpenny genügt jetzt dein Passwort.',
      footnote:
        'Wenn du das nicht warst, ändere jetzt dein Passwort und schalte die Zwei-Faktor-Anmeldung wieder ein.',
    },
  },
};

export function letterFor({ email, language }: Recipient, topic: CodePurpose | Warning): Letter {
  return { to: email, language, ...WORDINGS[language][topic] };
}

/** Tells the owner of a change that somebody else could have made. */
export function warnOwner(services: Services, user: Recipient, warning: Warning): void {
  sendUnawaited(services, sendLetter(services, letterFor(user, warning)));
}
