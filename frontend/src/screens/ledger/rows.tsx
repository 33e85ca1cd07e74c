import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../features/groups/queries';
import type { Entry } from '../../features/ledger/entries';
import { useFormat } from '../../shared/i18n/format';
import { CaptionedMoney, CountBadge, Icon, Line, Money, Tag, Text, type IconName } from '../../shared/ui';
import { transferText } from '../settling/wording';
import { Detail, EntryFrame } from './EntryFrame';
import { myPartOf, paidText } from './wording';

interface RowProps<Kind> {
  group: Group;
  entry: Extract<Entry, { kind: Kind }>;
  unsent: boolean;
}

interface ExpenseRowProps extends RowProps<'expense'> {
  receipts: number;
  comments: number;
  unread: number;
  /** Only in a group whose expenses stay open until they are repaid. */
  status?: 'open' | 'repaid';
}

function Mark({ icon, label, count = 1 }: { icon: IconName; label: string; count?: number }): ReactElement {
  return (
    <Line accessible role="img" aria-label={label}>
      <Icon name={icon} size={14} />
      {count > 1 && (
        <Text variant="labelSmall" tone="muted">
          {count}
        </Text>
      )}
    </Line>
  );
}

function Status({ status }: Pick<ExpenseRowProps, 'status'>): ReactElement {
  const { t } = useTranslation();
  if (status === 'open') return <Tag label={t('ledger.marks.open')} />;
  return (
    <Text variant="labelSmall" tone="positive">
      {t('ledger.marks.repaid')}
    </Text>
  );
}

export const ExpenseRow = memo(function ExpenseRow({
  group,
  entry,
  unsent,
  receipts,
  comments,
  unread,
  status,
}: ExpenseRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <EntryFrame
      entry={entry}
      title={entry.description}
      label={status && <Status status={status} />}
      unsent={unsent}
      right={<CaptionedMoney {...myPartOf(group, entry)} currency={entry.groupCurrency} />}
    >
      <Detail text={paidText(group, entry, format)} />
      {entry.amountMinor < 0 && <Tag label={t('ledger.marks.refund')} />}
      {entry.rateKind === 'estimated' && <Tag label={t('ledger.marks.estimated')} />}
      {entry.seriesId !== null && <Mark icon="repeat" label={t('ledger.marks.repeating')} />}
      {receipts > 0 && (
        <Mark icon="paperclip" count={receipts} label={t('ledger.marks.receipts', { count: receipts })} />
      )}
      {comments > 0 && (
        <Mark
          icon="comment-outline"
          count={unread > 0 ? undefined : comments}
          label={t('ledger.marks.comments', { count: comments })}
        />
      )}
      <CountBadge count={unread} />
    </EntryFrame>
  );
});

export const PaymentRow = memo(function PaymentRow({
  group,
  entry,
  unsent,
  duplicate,
}: RowProps<'payment'> & { duplicate: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryFrame
      entry={entry}
      title={transferText('paid', group, entry)}
      unsent={unsent}
      right={<Money amountMinor={entry.amountMinor} currency={entry.groupCurrency} />}
    >
      <Detail text={entry.note || t('ledger.payment')} />
      {duplicate && <Tag label={t('ledger.marks.duplicate')} />}
    </EntryFrame>
  );
});
