import { freeName } from '@fairpenny/core/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { addPeople } from '../../features/groups/writes';
import { useAcquaintances, type Acquaintance } from '../../features/people/acquaintances';
import type { Roster } from '../../features/people/roster';
import { useForm } from '../../shared/forms';
import { FormSheet } from '../../shared/navigation/FormSheet';
import { useSession } from '../../shared/session/session';
import { Avatar, Card, confirm, Icon, ListRow, Sheet, Text, useAction } from '../../shared/ui';
import { newcomersBeside, NOBODY } from './newcomers';
import { NewcomersField } from './NewcomersField';

interface AddPeopleProps {
  roster: Roster;
  onClose(): void;
}

function AddMembers({ roster: { root, people }, onClose }: AddPeopleProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useForm({
    initialValues: { newcomers: NOBODY },
    schema: z.object({ newcomers: newcomersBeside(people).refine((added) => added.length > 0, 'required') }),
    onSubmit: ({ newcomers }) => store.edit((edit) => addPeople(edit, root.id, newcomers)).then(onClose),
  });
  return (
    <FormSheet title={t('people.add')} form={form} onClose={onClose}>
      <NewcomersField
        autoFocus
        present={people}
        value={form.values.newcomers}
        onChange={(newcomers) => form.set({ newcomers })}
        error={form.errorOf('newcomers')}
      />
    </FormSheet>
  );
}

/** A co-owner needs an account, so there is no name to type. */
function AddCoOwner({ roster: { root, people }, onClose }: AddPeopleProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const known = useAcquaintances().filter(({ userId }) => !people.some((person) => person.userId === userId));
  const add = useAction(async ({ name, userId }: Acquaintance) => {
    const taken = people.map((person) => person.name);
    const sure = await confirm({
      title: t('people.coOwnerTitle', { name }),
      text: t('people.coOwnerText', { name, scope: root.name }),
      confirmLabel: t('common.add'),
    });
    if (!sure) return;
    await store.edit((edit) => addPeople(edit, root.id, [{ name: freeName(name, taken), userId }]));
    onClose();
  });
  return (
    <Sheet title={t('people.add')} onClose={onClose}>
      <Text tone="muted">{t(known.length > 0 ? 'people.knownPeople' : 'people.nobodyKnown')}</Text>
      {known.length > 0 && (
        <Card>
          {known.map((person, position) => (
            <ListRow
              key={person.userId}
              left={<Avatar person={{ name: person.name, position }} />}
              title={person.name}
              subtitle={person.knownFrom}
              right={<Icon name="plus" tone="accent" />}
              onPress={() => add.run(person)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}

export function AddPeopleSheet(props: AddPeopleProps): ReactElement {
  return props.roster.kind === 'group' ? <AddMembers {...props} /> : <AddCoOwner {...props} />;
}
