import type { ReactElement } from 'react';
import { useFormat } from '../i18n/format';
import { Column } from './layout';
import { Text, toneOfAmount, type TextProps } from './Text';

interface MoneyProps extends TextProps {
  amountMinor: number;
  currency: string;
  /** Adds a plus sign and colours the amount by its sign. */
  signed?: boolean;
}

export function Money({ amountMinor, currency, signed, ...props }: MoneyProps): ReactElement {
  const format = useFormat();
  return (
    <Text variant="titleSmall" figures tone={signed ? toneOfAmount(amountMinor) : 'plain'} {...props}>
      {signed ? format.signedMoney(amountMinor, currency) : format.money(amountMinor, currency)}
    </Text>
  );
}

/** The end of a row: a word such as "you owe" over the amount, both in its colour. Zero shows the word alone. */
export function CaptionedMoney({
  caption,
  amountMinor,
  currency,
}: {
  caption: string;
  amountMinor: number;
  currency: string;
}): ReactElement {
  const tone = toneOfAmount(amountMinor);
  return (
    <Column align="flex-end">
      <Text variant="bodySmall" tone={tone}>
        {caption}
      </Text>
      {amountMinor !== 0 && <Money amountMinor={Math.abs(amountMinor)} currency={currency} tone={tone} />}
    </Column>
  );
}
