import { isClaimable } from '@fairpenny/core/members';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedPerson, Roster } from '../../features/people/roster';
import { changeMember, deletePlaceholder } from '../../features/people/writes';
import { useSession } from '../../shared/session/session';
import { Menu, notifyWithUndo, Sheet, useAction, type MenuItem } from '../../shared/ui';
import { InviteSheet } from './InviteSheet';
import { RenameForm } from './RenameForm';
import { useDeparture } from './useDeparture';

interface PersonSheetProps {
  roster: Roster;
  person: ListedPerson;
  onClose(): void;
}

/** Unlike a `MenuSheet`, it stays up beneath the sheets and questions that it opens. */
export function PersonSheet({ roster, person, onClose }: PersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const [inner, setInner] = useState<'invite' | 'rename'>();
  const { name, active } = person;
  const isMe = person.id === roster.me.id;
  const mayEndStay = person.userId !== null && (isMe || roster.ownerId === userId);

  const endStay = useDeparture(roster, person, onClose);
  const toggleActive = useAction(async () => {
    await changeMember(store, person, { active: !active });
    onClose();
    notifyWithUndo(t(active ? 'people.movedOutDone' : 'people.returnedDone', { name }), () =>
      changeMember(store, person, { active }),
    );
  });
  const remove = useAction(async () => {
    await deletePlaceholder(store, person);
    onClose();
    notifyWithUndo(t('people.deletedDone', { name }), () =>
      store.edit((edit) => edit.restore('members', [person])),
    );
  });

  const items: (MenuItem | false)[] = [
    isClaimable(person) && {
      icon: 'link-variant',
      label: t('people.invite.person', { name }),
      detail: t('people.invite.personDetail'),
      onPress: () => setInner('invite'),
    },
    !person.erased && {
      icon: 'pencil-outline',
      label: t('people.rename'),
      onPress: () => setInner('rename'),
    },
    roster.kind === 'group' && {
      icon: active ? 'home-export-outline' : 'home-import-outline',
      label: t(active ? 'people.moveOut' : 'people.return'),
      detail: t(active ? 'people.moveOutDetail' : 'people.returnDetail'),
      onPress: toggleActive.run,
    },
    mayEndStay &&
      person.claimed && {
        icon: 'account-question-outline',
        label: t(isMe ? 'people.notMe' : 'people.notThem', { name }),
        detail: t('people.wrongClaimDetail'),
        onPress: () => endStay({ wrongClaim: true }),
      },
    mayEndStay && {
      icon: isMe ? 'logout' : 'account-remove-outline',
      label: t(`people.${isMe ? 'leave' : 'remove'}.${roster.kind}`),
      danger: true,
      onPress: () => endStay({ wrongClaim: false }),
    },
    !person.userId &&
      !person.hasHistory && {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        danger: true,
        onPress: remove.run,
      },
  ];

  return (
    <Sheet title={name} onClose={onClose}>
      {inner === 'rename' ? (
        <RenameForm roster={roster} person={person} onDone={onClose} />
      ) : (
        <Menu items={items} />
      )}
      {inner === 'invite' && (
        <InviteSheet
          kind={roster.kind}
          root={roster.root}
          place={person}
          onClose={() => setInner(undefined)}
        />
      )}
    </Sheet>
  );
}
