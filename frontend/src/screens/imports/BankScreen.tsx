import type { BankReturn, OfferedBank } from '@fairpenny/core/api/banks';
import { isEuCountry } from '@fairpenny/core/banking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../features/account/profile';
import { useBanks } from '../../features/banks/requests';
import { Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { Button, Card, EmptyState, Loaded, Notice, Section, Spinner } from '../../shared/ui';
import { LinkedBank } from './LinkedBank';
import { RetryNotice } from './RetryNotice';
import { SourceRow } from './SourceRow';
import { useBankLinking } from './useBankLinking';

function NoBanks({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <EmptyState scene="search" title={t('imports.bank.noneTitle')} text={text}>
      <Button kind="soft" label={t('imports.bank.useFile')} onPress={navigator.goBack} />
    </EmptyState>
  );
}

export function BankScreen({ budgetId, ...returned }: { budgetId: string } & BankReturn): ReactElement {
  const { t } = useTranslation();
  const offered = isEuCountry(useProfile().country);
  const linking = useBankLinking(budgetId, returned);
  const read = useBanks(offered && !linking.confirming);

  function list(banks: OfferedBank[]): ReactElement {
    if (banks.length === 0) return <NoBanks text={t('imports.bank.noneText')} />;
    const unlinked = banks.filter(({ access }) => access === 'none');
    return (
      <>
        {linking.problem && <RetryNotice {...linking.problem} />}
        {banks
          .filter(({ access }) => access !== 'none')
          .map((bank) => (
            <LinkedBank key={bank.id} bank={bank} budgetId={budgetId} onLink={() => linking.start(bank.id)} />
          ))}
        {unlinked.length > 0 && (
          <Section title={t('imports.bank.choose')}>
            <Card>
              {unlinked.map(({ id, name }) => (
                <SourceRow
                  key={id}
                  icon="bank-outline"
                  title={name}
                  busyText={linking.openingId === id && t('imports.bank.opening')}
                  onPress={() => linking.start(id)}
                />
              ))}
            </Card>
          </Section>
        )}
        <Notice icon="shield-lock-outline" text={t('imports.bank.promise')} />
      </>
    );
  }

  function content(): ReactElement {
    if (!offered) return <NoBanks text={t('errors.bank_not_offered')} />;
    return linking.confirming ? <Spinner /> : <Loaded read={read}>{list}</Loaded>;
  }
  return <Screen title={t('imports.bank.title')}>{content()}</Screen>;
}
