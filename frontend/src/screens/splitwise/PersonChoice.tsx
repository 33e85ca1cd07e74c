import type { SplitwiseFile } from '@fairpenny/core/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptionedMoney, Card, Column, Icon, ListRow, Section } from '../../shared/ui';
import { standingOf } from '../settling/wording';

interface PersonChoiceProps {
  file: SplitwiseFile;
  value: string;
  onChange(name: string): void;
}

function Balances({ file, name }: { file: SplitwiseFile; name: string }): ReactElement {
  const { t } = useTranslation();
  const all = Object.entries(file.balancesMinor).map(([currency, byName]) => ({
    currency,
    amountMinor: byName[name] ?? 0,
  }));
  const unsettled = all.filter((balance) => balance.amountMinor !== 0);
  return (
    <Column gap="xs">
      {(unsettled.length > 0 ? unsettled : all.slice(0, 1)).map((balance) => (
        <CaptionedMoney
          key={balance.currency}
          caption={t(`splitwise.standing.${standingOf(balance.amountMinor)}`)}
          {...balance}
        />
      ))}
    </Column>
  );
}

/** Everyone in the file with the balance that they will have, for the user to point at themselves. */
export function PersonChoice({ file, value, onChange }: PersonChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('splitwise.whichOne')}>
      <Column role="radiogroup" aria-label={t('splitwise.whichOne')}>
        <Card>
          {file.people.map(({ name }) => (
            <ListRow
              key={name}
              role="radio"
              aria-checked={name === value}
              left={
                <Icon
                  size={24}
                  name={name === value ? 'radiobox-marked' : 'radiobox-blank'}
                  tone={name === value ? 'accent' : 'muted'}
                />
              }
              title={name}
              right={<Balances file={file} name={name} />}
              onPress={() => onChange(name)}
            />
          ))}
        </Card>
      </Column>
    </Section>
  );
}
