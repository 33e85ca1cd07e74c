import type { Language } from '@fairpenny/core/languages';
import { INVITE_DAYS } from '@fairpenny/core/api/invites';
import { compose } from '../mail/compose';
import type { Message } from '../mail/messenger';
import type { IssuedInvite } from './issue';

const TEXTS = {
  en: {
    subject: (inviter: string, name: string) => `${inviter} invites you to “${name}” on Fairpenny`,
    group: 'Join to see what everyone has paid and to add your own expenses. Fairpenny is free.',
    household: 'Join to keep this household’s budget together. Fairpenny is free.',
    label: 'Open the invite',
    footnote: `The link works for ${INVITE_DAYS} days. If you do not know the sender, ignore this e-mail. Your address was used only to send it.`,
  },
  de: {
    subject: (inviter: string, name: string) => `${inviter} lädt dich zu „${name}“ auf Fairpenny ein`,
    group:
      'Tritt bei, um zu sehen, wer was bezahlt hat, und eigene Ausgaben einzutragen. Fairpenny ist kostenlos.',
    household: 'Tritt bei, um das Budget dieses Haushalts gemeinsam zu führen. Fairpenny ist kostenlos.',
    label: 'Einladung öffnen',
    footnote: `Der Link gilt ${INVITE_DAYS} Tage. Wenn du die Person nicht kennst, ignoriere diese E-Mail. Deine Adresse wurde nur für den Versand verwendet.`,
  },
} satisfies Record<Language, object>;

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

export function inviteLetter(to: string, language: Language, invite: IssuedInvite): Message {
  const texts = TEXTS[language];
  const subject = texts.subject(oneLine(invite.inviterName), oneLine(invite.scopeName));
  return compose({
    to,
    language,
    subject,
    intro: `${subject}. ${texts[invite.kind]}`,
    action: { label: texts.label, url: invite.link.url },
    footnote: texts.footnote,
  });
}
