import { freeName } from '@fairpenny/core/members';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Person } from '../../features/groups/writes';
import { useAcquaintances, type Acquaintance } from '../../features/people/acquaintances';
import { TextField } from '../../shared/forms';
import { validationText } from '../../shared/i18n/errorText';
import { Avatar, Card, Chip, ChipBar, Column, IconButton, ListRow } from '../../shared/ui';
import { newcomersBeside, type Newcomers } from './newcomers';

const SUGGESTED = 12;

interface NewcomersFieldProps {
  present: readonly (Person & { formerUserId?: string | null })[];
  value: Newcomers;
  onChange(value: Newcomers): void;
  error: string | undefined;
  autoFocus?: boolean;
}

/** Takes one name after another with the keyboard staying up, and suggests people from other groups. */
export function NewcomersField({
  present,
  value,
  onChange,
  error,
  autoFocus,
}: NewcomersFieldProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [refusal, setRefusal] = useState<string>();
  const { listed, typed } = value;
  const everyone = [...present, ...listed];
  const known = useAcquaintances();
  const suggestions = known
    .filter(({ userId }) => !everyone.some((person) => person.userId === userId))
    // Someone who left is invited back to their own place. Adding them would start a second balance.
    .filter(({ userId }) => !present.some((person) => person.formerUserId === userId))
    .filter(({ name }) => name.toLowerCase().includes(typed.trim().toLowerCase()))
    .slice(0, SUGGESTED);

  function change(changes: Partial<Newcomers>): void {
    setRefusal(undefined);
    onChange({ ...value, ...changes });
  }

  function addTyped(): void {
    const parsed = newcomersBeside(present).safeParse(value);
    if (parsed.success) change({ listed: parsed.data, typed: '' });
    else setRefusal(parsed.error.issues[0]?.message);
    input.current?.focus();
  }

  function addKnown({ name, userId }: Acquaintance): void {
    const taken = everyone.map((person) => person.name);
    change({ listed: [...listed, { name: freeName(name, taken), userId }], typed: '' });
  }

  const labelOf = ({ name, knownFrom }: Acquaintance): string =>
    known.filter((other) => other.name === name).length > 1 ? `${name} · ${knownFrom}` : name;

  return (
    <Column gap="sm">
      <TextField
        ref={input}
        label={t('people.addByName')}
        hint={t('people.addHint')}
        value={typed}
        onChangeText={(text) => change({ typed: text })}
        error={refusal ? validationText(refusal) : error}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        // React Native Web knows only this older form of `submitBehavior`.
        blurOnSubmit={false}
        onSubmitEditing={addTyped}
        action={{ icon: 'plus', label: t('people.addTyped'), onPress: addTyped }}
      />
      {suggestions.length > 0 && (
        <ChipBar>
          {suggestions.map((person) => (
            <Chip
              key={person.userId}
              icon="account-plus-outline"
              label={labelOf(person)}
              onPress={() => addKnown(person)}
            />
          ))}
        </ChipBar>
      )}
      {listed.length > 0 && (
        <Card>
          {listed.map((person, index) => (
            <ListRow
              key={person.name}
              left={<Avatar person={{ name: person.name, position: present.length + index }} />}
              title={person.name}
              subtitle={person.userId ? t('people.seesAtOnce') : undefined}
              right={
                <IconButton
                  icon="close"
                  label={t('people.takeOff', { name: person.name })}
                  onPress={() => change({ listed: listed.filter((other) => other !== person) })}
                />
              }
            />
          ))}
        </Card>
      )}
    </Column>
  );
}
