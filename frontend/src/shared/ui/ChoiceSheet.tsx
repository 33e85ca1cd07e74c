import { fold } from '@fairpenny/core/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Choice<T> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconName;
  left?: ReactNode;
}

interface ChoiceProps<T> {
  title: string;
  choices: readonly Choice<T>[];
  value: T | undefined;
  onChange(value: NoInfer<T>): void;
}

const SEARCHABLE_FROM = 30;

/** Picks one of a list. A long list gets a search field. */
export function ChoiceSheet<T extends string | number | null>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceProps<T> & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const searchable = choices.length >= SEARCHABLE_FROM;
  const wanted = fold(search.trim());
  const isExact = ({ detail }: Choice<T>): number => Number(detail !== undefined && fold(detail) === wanted);
  const shown = choices
    .filter(({ label, detail = '' }) => fold(`${label} ${detail}`).includes(wanted))
    .sort((a, b) => isExact(b) - isExact(a));

  return (
    <Sheet title={title} onClose={onClose} scrolls={false} tall={searchable}>
      {searchable && (
        <Column padX="lg" padY="xs">
          <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
        </Column>
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={shown}
        initialNumToRender={16}
        keyExtractor={(choice) => String(choice.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Column pad="xl">
            <Text tone="muted" align="center">
              {t('common.noMatch')}
            </Text>
          </Column>
        }
        renderItem={({ item }) => (
          <ListRow
            role="radio"
            aria-checked={item.value === value}
            title={item.label}
            subtitle={item.detail}
            icon={item.icon}
            left={item.left}
            right={item.value === value && <Icon name="check" tone="accent" />}
            onPress={() => {
              onClose();
              onChange(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

/** A row that shows the current choice and opens the sheet. */
export function ChoiceRow<T extends string | number | null>({
  icon,
  disabled,
  ...choice
}: ChoiceProps<T> & { icon?: IconName; disabled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const current = choice.choices.find(({ value }) => value === choice.value);
  return (
    <>
      <ListRow
        icon={icon ?? current?.icon}
        title={choice.title}
        value={current?.label ?? t('common.choose')}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.lg, paddingHorizontal: space.xs } });
