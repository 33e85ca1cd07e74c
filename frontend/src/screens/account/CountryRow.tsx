import { unique } from '@fairpenny/core/collections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProfile, useProfile } from '../../features/account/profile';
import { useCountryNames } from '../../features/account/useCountryNames';
import { useSession } from '../../shared/session/session';
import { ChoiceRow, useAction } from '../../shared/ui';

export function CountryRow(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const { country } = useProfile();
  const names = useCountryNames();
  const choose = useAction((code: string) => updateProfile(store, { country: code }));
  const codes = unique([...(country ? [country] : []), ...Object.keys(names ?? {})]);
  return (
    <ChoiceRow
      icon="earth"
      title={t('account.country')}
      choices={codes.map((code) => ({ value: code, label: names?.[code] ?? code }))}
      value={country ?? undefined}
      onChange={choose.run}
    />
  );
}
