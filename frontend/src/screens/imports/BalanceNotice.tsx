import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Source } from '../../features/imports/source';
import { useFormat } from '../../shared/i18n/format';
import { Notice } from '../../shared/ui';

export function BalanceNotice(check: NonNullable<Source['balanceCheck']>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { openingMinor, closingMinor, currency, addsUp } = check;
  const text = t(addsUp ? 'imports.balance.addsUp' : 'imports.balance.differs', {
    opening: format.money(openingMinor, currency),
    closing: format.money(closingMinor, currency),
  });
  return <Notice kind={addsUp ? 'good' : 'error'} text={text} />;
}
