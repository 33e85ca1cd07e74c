import { isEuCountry } from '@fairpenny/core/banking';
import { AppError } from '@fairpenny/core/errors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../features/account/profile';
import type { Budget } from '../../features/budget/budgets';
import { budgetName } from '../../features/budget/names';
import { useBudget } from '../../features/budget/queries';
import { pickBudgetFile, pickStatement } from '../../features/imports/files';
import { errorText } from '../../shared/i18n/errorText';
import { useFormat } from '../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Card, Column, Drawing, Notice, notifyError, Text } from '../../shared/ui';
import { openPreview } from './handOver';
import { SourceRow } from './SourceRow';
import { useFileReading } from './useFileReading';

const FILE_ROUTES = [
  { name: 'statement', icon: 'file-document-outline', pick: pickStatement },
  { name: 'file', icon: 'file-table-outline', pick: pickBudgetFile },
] as const;
type FileRoute = (typeof FILE_ROUTES)[number];

/** Reading the same file again would only fail again. */
const isFaultOfFile = (error: unknown): boolean =>
  error instanceof AppError && [413, 422].includes(error.status);

function Routes({ budget }: { budget: Budget }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { api } = useSession();
  const { country } = useProfile();
  const navigator = useNavigator();
  const [current, setCurrent] = useState<FileRoute>(FILE_ROUTES[0]);
  const reading = useFileReading((source) => openPreview(navigator, budget.id, source));

  function choose(route: FileRoute): void {
    route.pick(api).then((read) => {
      if (!read) return;
      setCurrent(route);
      reading.start({ read, options: { currency: budget.currency, locale } });
    }, notifyError);
  }

  const wayOut = isFaultOfFile(reading.failure)
    ? { label: t('imports.anotherFile'), onPress: () => choose(current) }
    : { label: t('common.retry'), onPress: reading.retry };

  return (
    <Screen title={t('imports.title')} subtitle={budgetName(budget)}>
      <Column align="center" gap="sm" padX="lg">
        <Drawing scene="receipt" />
        <Text variant="bodyLarge" tone="muted" align="center">
          {t('imports.intro')}
        </Text>
      </Column>
      {reading.failure && <Notice kind="error" text={errorText(reading.failure)} actions={[wayOut]} />}
      <Card>
        {FILE_ROUTES.map((route) => (
          <SourceRow
            key={route.name}
            icon={route.icon}
            title={t(`imports.routes.${route.name}`)}
            subtitle={t(`imports.routes.${route.name}Hint`)}
            busyText={reading.busy && route === current && t('imports.reading')}
            disabled={reading.busy}
            onPress={() => choose(route)}
          />
        ))}
        {isEuCountry(country) && (
          <SourceRow
            icon="bank-outline"
            title={t('imports.bank.title')}
            subtitle={t('imports.routes.bankHint')}
            disabled={reading.busy}
            onPress={() => navigator.navigate('BankLink', { budgetId: budget.id })}
          />
        )}
      </Card>
      <Text variant="bodySmall" tone="muted" align="center">
        {t('imports.privacy')}
      </Text>
      {reading.questionSheet}
    </Screen>
  );
}

export function ImportScreen({ budgetId }: { budgetId: string }): ReactElement {
  return <LoadedScreen read={useBudget(budgetId)}>{(budget) => <Routes budget={budget} />}</LoadedScreen>;
}
