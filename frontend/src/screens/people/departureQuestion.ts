import { ownerOf, usersBeside, type Member } from '@fairpenny/core/members';
import { t } from 'i18next';
import type { Roster } from '../../features/people/roster';
import { currentFormat } from '../../shared/i18n/format';
import type { Question } from '../../shared/ui';

function balanceSentence({ root, people, me }: Roster, place: Member): string | false {
  const balanceMinor = people.find(({ id }) => id === place.id)?.balanceMinor;
  if (!balanceMinor || !('currency' in root)) return false;
  return t(balanceMinor > 0 ? 'people.depart.getsBack' : 'people.depart.owes', {
    context: place.id === me.id ? 'me' : undefined,
    name: place.name,
    amount: currentFormat().money(Math.abs(balanceMinor), root.currency),
  });
}

/** Spells out what leaving, removing or undoing a claim will do, since none of them has an Undo. */
export function departureQuestion(roster: Roster, place: Member, wrongClaim: boolean): Question {
  const { root, kind, me, ownerId } = roster;
  const isMe = place.id === me.id;
  const values = { context: isMe ? 'me' : undefined, name: place.name, scope: root.name };
  const staying = usersBeside(place, roster.places);
  const successor = staying.find(({ userId }) => userId === ownerOf(root, staying));
  if (!successor) {
    return {
      title: t('people.depart.lastTitle', { scope: root.name }),
      text: t('people.depart.lastText'),
      confirmLabel: t('people.depart.lastConfirm'),
      danger: true,
    };
  }

  const sentences = [
    !wrongClaim && balanceSentence(roster, place),
    t(`people.depart.${wrongClaim ? 'wrongClaim' : kind}`, values),
    !isMe && t('people.depart.linksEnd'),
    place.userId === ownerId && t('people.depart.successor', { name: successor.name }),
  ];
  return {
    title: t(wrongClaim ? 'people.depart.undoTitle' : 'people.depart.title', values),
    text: sentences.filter(Boolean).join(' '),
    confirmLabel: wrongClaim ? t('people.depart.undoConfirm') : t('people.depart.confirm', values),
    danger: true,
  };
}
