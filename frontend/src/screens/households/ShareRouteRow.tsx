import { destinationOn, FIRST_DAY, type RouteStep } from '@fairpenny/core/budgeting';
import { today } from '@fairpenny/core/dates';
import { field } from '@fairpenny/core/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useBudgets } from '../../features/budget/queries';
import type { Group } from '../../features/groups/queries';
import { useRouteSteps } from '../../features/households/queries';
import { routeShares } from '../../features/households/writes';
import { DayRow, useForm } from '../../shared/forms';
import { useFormat } from '../../shared/i18n/format';
import { FormSheet } from '../../shared/navigation/FormSheet';
import { useSession } from '../../shared/session/session';
import {
  Card,
  Column,
  Icon,
  ListRow,
  Notice,
  notify,
  Section,
  SwitchRow,
  type Choice,
} from '../../shared/ui';
import { budgetChoices } from '../budget/choices';

type Destination = Choice<string | null>;

interface RouteSheetProps {
  group: Group;
  destinations: Destination[];
  /** The choices made so far, oldest first. */
  history: (RouteStep & { label: string | undefined })[];
  onSaved?(): void;
  onClose(): void;
}

const schema = z
  .object({ budgetId: field.id.nullable(), from: field.day, everything: z.boolean() })
  .transform(({ budgetId, from, everything }): RouteStep => ({
    budgetId,
    from: everything ? FIRST_DAY : from,
  }));

function RouteSheet({ group, destinations, history, onSaved, onClose }: RouteSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, userId } = useSession();
  const { budgetId: latest = userId } = history.at(-1) ?? {};
  const since = ({ from: day }: RouteStep): string =>
    day === FIRST_DAY
      ? t('households.route.fromStart')
      : t('households.route.fromDay', { day: format.day(day) });
  const form = useForm({
    initialValues: { budgetId: latest, from: today(), everything: false },
    schema,
    async onSubmit(step) {
      await store.edit((edit) => routeShares(edit, group.id, step));
      onClose();
      onSaved?.();
      const budget = destinations.find(({ value }) => value === step.budgetId)?.label;
      notify(
        t(step.budgetId ? 'households.route.done' : 'households.route.doneNowhere', {
          since: since(step),
          budget,
        }),
      );
    },
  });
  const { budgetId, from, everything } = form.values;

  return (
    <FormSheet title={t('households.route.title', { group: group.name })} form={form} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('households.route.row')}>
        <Card>
          {destinations.map(({ value, label, detail, icon }) => (
            <ListRow
              key={value ?? 'nowhere'}
              role="radio"
              aria-checked={value === budgetId}
              icon={icon}
              title={label}
              subtitle={detail}
              right={value === budgetId && <Icon name="check" tone="accent" />}
              onPress={() => form.set({ budgetId: value })}
            />
          ))}
        </Card>
      </Column>
      <Card>
        {!everything && (
          <DayRow
            title={t('households.route.from')}
            value={from}
            onChange={(day) => form.set({ from: day })}
          />
        )}
        <SwitchRow
          icon="history"
          title={t('households.route.everything')}
          checked={everything}
          onChange={(checked) => form.set({ everything: checked })}
        />
      </Card>
      {budgetId !== null && budgetId !== userId && (
        <Notice icon="eye-outline" text={t('households.route.exposes')} />
      )}
      {history.length > 0 && (
        <Section title={t('households.route.soFar')}>
          <Card>
            {history.map((step) => (
              <ListRow key={step.from} title={since(step)} value={step.label} />
            ))}
          </Card>
        </Section>
      )}
    </FormSheet>
  );
}

/** Where the user's share of a group's expenses counts. */
export function ShareRouteRow({
  group,
  title,
  onSaved,
}: Pick<RouteSheetProps, 'group' | 'onSaved'> & { title?: string }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [open, setOpen] = useState(false);
  const budgets = useBudgets().data ?? [];
  const { data: routeSteps } = useRouteSteps(group.id);
  const destinations: Destination[] = [
    ...budgetChoices(budgets, useFormat()),
    {
      value: null,
      label: t('households.route.nowhere'),
      detail: t('households.route.nowhereDetail'),
      icon: 'cancel',
    },
  ];
  function stepOn(from: string): RouteSheetProps['history'][number] {
    const budgetId = destinationOn(from, {
      userId,
      routeSteps: routeSteps ?? [],
      householdIds: new Set(budgets.map(({ id }) => id)),
    });
    return { from, budgetId, label: destinations.find(({ value }) => value === budgetId)?.label };
  }
  return (
    <>
      <ListRow
        icon="wallet-outline"
        title={title ?? t('households.route.row')}
        subtitle={routeSteps && stepOn(today()).label}
        onPress={() => setOpen(true)}
      />
      {open && routeSteps && (
        <RouteSheet
          group={group}
          destinations={destinations}
          history={routeSteps.map(({ from }) => stepOn(from))}
          onSaved={onSaved}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
