import { isClaimable, type Member } from '@fairpenny/core/members';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRoster, type ListedPerson, type Roster } from '../../features/people/roster';
import { Avatar, Button, Card, Line, ListRow, Loaded, Section } from '../../shared/ui';
import { AddPeopleSheet } from './AddPeopleSheet';
import { InviteSheet } from './InviteSheet';
import { PersonSheet } from './PersonSheet';
import { useDeparture } from './useDeparture';

function statusesOf(person: Member, { me, ownerId }: Roster) {
  return [
    person.id === me.id && 'you',
    person.userId === ownerId && 'inCharge',
    person.erased && 'erased',
    isClaimable(person) && (person.formerUserId ? 'left' : 'placeholder'),
    !person.active && 'movedOut',
  ] as const;
}

function People({ roster }: { roster: Roster }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'add' | 'invite' | { personId: string }>();
  const leave = useDeparture(roster, roster.me);
  const close = (): void => setSheet(undefined);
  const chosen = typeof sheet === 'object' && roster.people.find(({ id }) => id === sheet.personId);
  const editable = !roster.root.deleted;

  const rowOf = (person: ListedPerson): ReactElement => (
    <ListRow
      key={person.id}
      left={<Avatar person={person} />}
      title={person.name}
      subtitle={statusesOf(person, roster)
        .flatMap((status) => (status ? t(`people.status.${status}`) : []))
        .join(' · ')}
      onPress={editable ? () => setSheet({ personId: person.id }) : undefined}
    />
  );

  return (
    <Section title={t(roster.kind === 'group' ? 'people.title' : 'people.coOwners')}>
      {editable && (
        <Line gap="sm" wrap>
          <Button
            kind="soft"
            icon="link-variant"
            label={t('people.invite.action')}
            onPress={() => setSheet('invite')}
            style={styles.action}
          />
          <Button
            kind="soft"
            icon="account-plus-outline"
            label={t('common.add')}
            fullLabel={t('people.add')}
            onPress={() => setSheet('add')}
            style={styles.action}
          />
        </Line>
      )}
      <Card>
        {roster.people.filter(({ active }) => active).map(rowOf)}
        {roster.people.filter(({ active }) => !active).map(rowOf)}
        <ListRow
          danger
          icon="logout"
          title={t(`people.leave.${roster.kind}`)}
          right={null}
          onPress={() => leave({ wrongClaim: false })}
        />
      </Card>
      {sheet === 'add' && <AddPeopleSheet roster={roster} onClose={close} />}
      {sheet === 'invite' && <InviteSheet kind={roster.kind} root={roster.root} onClose={close} />}
      {chosen && <PersonSheet roster={roster} person={chosen} onClose={close} />}
    </Section>
  );
}

/** The members of a group or the co-owners of a household, and all that can be done about them. */
export function PeopleSection({ scopeId }: { scopeId: string }): ReactElement {
  return <Loaded read={useRoster(scopeId)}>{(roster) => roster && <People roster={roster} />}</Loaded>;
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
