import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../../features/budget/budgets';
import { budgetName } from '../../../features/budget/names';
import type { Pot } from '../../../features/budget/pots';
import { usePots } from '../../../features/budget/views';
import { useFormat } from '../../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../../shared/navigation/Screen';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { useColors } from '../../../shared/theme';
import { Button, Card, EmptyState, IconTile, layoutStyles, Line, Text } from '../../../shared/ui';
import { MeterRow } from '../MeterRow';
import { DepositSheet } from './DepositSheet';
import { suggestionText } from './suggestionText';

function PotCard({ budget, pot, onDeposit }: { budget: Budget; pot: Pot; onDeposit(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { positive } = useColors();
  const navigator = useNavigator();
  const { name, savedMinor, targetMinor, dueDate } = pot;
  return (
    <Card>
      <MeterRow
        left={<IconTile name="piggy-bank-outline" />}
        title={name}
        amount={format.money(savedMinor, budget.currency)}
        fraction={savedMinor / targetMinor}
        color={positive}
        note={dueDate ? t('budget.pots.dueOn', { day: format.day(dueDate) }) : undefined}
        aside={t('budget.of', { amount: format.money(targetMinor, budget.currency) })}
        onPress={() => navigator.navigate('Pot', { budgetId: budget.id, potId: pot.row.id })}
      />
      <Line gap="sm" padX="lg" padY="sm">
        <Text variant="titleSmall" style={layoutStyles.grow}>
          {suggestionText(pot, budget, format) ??
            t('budget.pots.toGo', { amount: format.money(targetMinor - savedMinor, budget.currency) })}
        </Text>
        <Button
          kind="soft"
          label={t('budget.pots.add')}
          fullLabel={t('budget.pots.addTo', { name })}
          onPress={onDeposit}
        />
      </Line>
    </Card>
  );
}

export function PotsScreen({ budgetId }: { budgetId: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const read = usePots(budgetId);
  const [opened, setOpened] = useState<Pot>();
  const current = read.data?.pots.find(({ row }) => row.id === opened?.row.id);
  return (
    <LoadedScreen read={read}>
      {({ budget, pots }) => (
        <Screen
          title={t('budget.pots.title')}
          subtitle={budgetName(budget)}
          fab={{ label: t('budget.pots.new'), onPress: () => navigator.navigate('NewPot', { budgetId }) }}
        >
          {pots.length === 0 && (
            <EmptyState scene="jar" title={t('budget.pots.emptyTitle')} text={t('budget.pots.emptyText')} />
          )}
          {pots.map((pot) => (
            <PotCard key={pot.row.id} budget={budget} pot={pot} onDeposit={() => setOpened(pot)} />
          ))}
          {opened && (
            <DepositSheet
              budget={budget}
              pot={current ?? opened}
              isGone={!current}
              onClose={() => setOpened(undefined)}
            />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
