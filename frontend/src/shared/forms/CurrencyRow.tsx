import { unique } from '@fairpenny/core/collections';
import { CURRENCIES } from '@fairpenny/core/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../device/preferences';
import { ChoiceSheet, ListRow } from '../ui';

const RECENT_KEPT = 5;

interface CurrencyProps {
  value: string;
  onChange(currency: string): void;
}

/** Every ISO currency, with the current and the recently chosen ones first. */
export function CurrencySheet({
  value,
  onChange,
  onClose,
}: CurrencyProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const recent = usePreferences((preferences) => preferences.recentCurrencies);
  const names: Record<string, string> = t('currencies', { returnObjects: true });
  const choices = unique([value, ...recent, ...CURRENCIES]).map((code) => ({
    value: code,
    label: names[code] ?? code,
    detail: code,
  }));

  function choose(currency: string): void {
    usePreferences.setState({ recentCurrencies: unique([currency, value, ...recent]).slice(0, RECENT_KEPT) });
    onChange(currency);
  }
  return (
    <ChoiceSheet
      title={t('common.currency')}
      choices={choices}
      value={value}
      onChange={choose}
      onClose={onClose}
    />
  );
}

export function CurrencyRow({
  title,
  disabled,
  ...currency
}: CurrencyProps & { title?: string; disabled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="cash-multiple"
        title={title ?? t('common.currency')}
        value={currency.value}
        onPress={disabled ? undefined : () => setOpen(true)}
      />
      {open && <CurrencySheet {...currency} onClose={() => setOpen(false)} />}
    </>
  );
}
