import { BANK_HISTORY_DAYS, type BankAccount, type OfferedBank } from '@fairpenny/core/api/banks';
import { hasCode } from '@fairpenny/core/errors';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readBankAccount, unlinkBank, useBankAccounts } from '../../features/banks/requests';
import { errorText } from '../../shared/i18n/errorText';
import { useFormat } from '../../shared/i18n/format';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import {
  Button,
  Card,
  Column,
  confirm,
  Notice,
  notify,
  Section,
  Spinner,
  Text,
  useAction,
} from '../../shared/ui';
import { openPreview } from './handOver';
import { RetryNotice } from './RetryNotice';
import { SourceRow } from './SourceRow';

interface BankProps {
  bank: OfferedBank;
  budgetId: string;
}

function Accounts({ bank, budgetId }: BankProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const navigator = useNavigator();
  const accounts = useBankAccounts(bank.id);
  const nameOf = ({ name }: BankAccount): string => name ?? t('imports.bank.account');
  const read = useMutation({
    mutationFn: (account: BankAccount) =>
      readBankAccount(session, bank.id, account.id, `${bank.name} · ${nameOf(account)}`),
    onSuccess: (source) => openPreview(navigator, budgetId, source),
  });
  const days = BANK_HISTORY_DAYS;

  if (accounts.error) return <RetryNotice text={errorText(accounts.error)} retry={accounts.refetch} />;
  if (!accounts.data) return <Spinner />;
  if (accounts.data.length === 0) return <Notice text={t('imports.bank.noAccounts')} />;
  return (
    <>
      {hasCode(read.error, 'import_empty') ? (
        <Notice text={t('imports.bank.noRows', { days })} />
      ) : (
        read.isError && <RetryNotice text={errorText(read.error)} retry={() => read.mutate(read.variables)} />
      )}
      <Card>
        {accounts.data.map((account) => (
          <SourceRow
            key={account.id}
            icon="wallet-outline"
            title={nameOf(account)}
            subtitle={account.iban ? t('imports.bank.ending', { digits: account.iban.slice(-4) }) : undefined}
            busyText={read.isPending && read.variables.id === account.id && t('imports.bank.fetching')}
            disabled={read.isPending}
            onPress={() => read.mutate(account)}
          />
        ))}
      </Card>
      <Column padX="xs">
        <Text variant="bodySmall" tone="muted">
          {t('imports.bank.hint', { days, day: bank.validUntil && format.day(bank.validUntil) })}
        </Text>
      </Column>
    </>
  );
}

export function LinkedBank({ bank, budgetId, onLink }: BankProps & { onLink(): void }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { id, name, access } = bank;
  const unlink = useAction(async () => {
    const agreed = await confirm({
      title: t('imports.bank.unlinkTitle', { name }),
      text: t('imports.bank.unlinkText'),
      confirmLabel: t('imports.bank.unlink'),
      danger: true,
    });
    if (!agreed) return;
    await unlinkBank(session, id);
    notify(t('imports.bank.unlinked', { name }));
  });

  return (
    <Section
      title={name}
      aside={
        <Button
          kind="text"
          label={t('imports.bank.unlink')}
          fullLabel={t('imports.bank.unlinkFull', { name })}
          onPress={unlink.run}
        />
      }
    >
      {access === 'valid' ? (
        <Accounts bank={bank} budgetId={budgetId} />
      ) : (
        <Notice
          icon="link-off"
          text={t('imports.bank.ended')}
          actions={[{ label: t('imports.bank.linkAgain'), onPress: onLink }]}
        />
      )}
    </Section>
  );
}
