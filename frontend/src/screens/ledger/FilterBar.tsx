import { GROUP_CATEGORIES } from '@fairpenny/core/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../features/expenses/categories';
import { nameOf } from '../../features/groups/names';
import type { Group } from '../../features/groups/queries';
import { space } from '../../shared/theme';
import { Avatar, Chip, ChoiceSheet, IconTile, Line, type Choice, type IconName } from '../../shared/ui';
import { PeriodChip } from './PeriodChip';
import type { SearchParams } from './searchParams';
import { shortNameOf } from './wording';

interface ChoiceChipProps<T> {
  title: string;
  icon: IconName;
  /** The name of the choice that takes the filter off. */
  any: string;
  choices: readonly Choice<T>[];
  value: T | undefined;
  /** What the chip says for a value, where the choice's own label is not enough. */
  describe?(value: T): string;
  onChange(value: NoInfer<T> | undefined): void;
}

const tile = (name: IconName): ReactElement => <IconTile name={name} size={36} />;

function ChoiceChip<T extends string>({
  title,
  icon,
  any,
  choices,
  value,
  describe,
  onChange,
}: ChoiceChipProps<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = value && (describe?.(value) ?? choices.find((choice) => choice.value === value)?.label);
  return (
    <>
      <Chip icon={icon} label={chosen || title} selected={Boolean(value)} onPress={() => setOpen(true)} />
      {open && (
        <ChoiceSheet<T | null>
          title={title}
          choices={[{ value: null, label: any, left: tile(icon) }, ...choices]}
          value={value ?? null}
          onChange={(next) => onChange(next ?? undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface FilterBarProps {
  group: Group;
  filters: SearchParams;
  onChange(changes: SearchParams): void;
}

/** The chips wrap rather than scroll, so that no filter can be in force out of sight. */
export function FilterBar({ group, filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const people = group.members.map((member) => ({
    value: member.id,
    label: nameOf(group, member.id),
    left: <Avatar person={member} />,
  }));

  return (
    <Line wrap style={{ columnGap: space.sm }}>
      {(['paidBy', 'paidFor'] as const).map((role) => (
        <ChoiceChip
          key={role}
          title={t(`ledger.filters.${role}.title`)}
          icon={role === 'paidBy' ? 'account-outline' : 'account-multiple-outline'}
          any={t('ledger.filters.anyone')}
          choices={people}
          value={filters[role]}
          describe={(id) =>
            t(`ledger.filters.${role}.${id === group.me.id ? 'me' : 'someone'}`, {
              name: shortNameOf(group, id),
            })
          }
          onChange={(id) => onChange({ [role]: id })}
        />
      ))}
      <ChoiceChip
        title={t('common.category')}
        icon="shape-outline"
        any={t('ledger.filters.anyCategory')}
        choices={GROUP_CATEGORIES.map((value) => ({
          value,
          label: t(`common.categories.${value}`),
          left: tile(CATEGORY_ICONS[value]),
        }))}
        value={filters.category}
        onChange={(category) => onChange({ category })}
      />
      <PeriodChip period={filters} onChange={onChange} />
      <ChoiceChip
        title={t('ledger.filters.kind')}
        icon="swap-horizontal"
        any={t('ledger.filters.anyKind')}
        choices={[
          { value: 'expense', label: t('ledger.filters.expenses'), left: tile(CATEGORY_ICONS.general) },
          { value: 'payment', label: t('ledger.filters.payments'), left: tile('hand-coin-outline') },
        ]}
        value={filters.kind}
        onChange={(kind) => onChange({ kind })}
      />
      {group.openUntilRepaid && (
        <Chip
          icon="timer-sand"
          label={t('ledger.filters.open')}
          selected={filters.status === 'open'}
          onPress={() => onChange({ status: filters.status ? undefined : 'open' })}
        />
      )}
    </Line>
  );
}
