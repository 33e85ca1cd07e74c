import type { FiledRow } from '@fairpenny/core/preview';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../shared/i18n/format';
import { space } from '../../shared/theme';
import { CheckMark, layoutStyles, Line, Money, Tappable, Text } from '../../shared/ui';
import { filingText, titleOf } from './wording';

interface PreviewLineProps extends FiledRow {
  reason: string | null;
  ticked: boolean;
  onTick(ticked: boolean): void;
  onOpen(): void;
}

export function PreviewLine({ row, filing, reason, ticked, onTick, onOpen }: PreviewLineProps): ReactElement {
  const format = useFormat();
  const { amountMinor, currency, date } = row;
  const countingTone = amountMinor > 0 ? 'positive' : 'plain';
  return (
    <Line align="stretch">
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        aria-label={[titleOf(row), format.signedMoney(amountMinor, currency), format.day(date)].join(', ')}
        onPress={() => onTick(!ticked)}
        style={styles.tick}
      >
        <CheckMark checked={ticked} />
      </Tappable>
      <Tappable onPress={onOpen} style={[layoutStyles.grow, styles.content]}>
        <Line gap="md">
          <Text
            variant="bodyLarge"
            tone={ticked ? 'plain' : 'muted'}
            numberOfLines={1}
            style={layoutStyles.grow}
          >
            {titleOf(row)}
          </Text>
          <Money
            signed
            amountMinor={amountMinor}
            currency={currency}
            tone={ticked && filing.kind !== 'transfer' ? countingTone : 'muted'}
          />
        </Line>

        <Text variant="bodySmall" tone="muted" numberOfLines={1}>
          {format.day(date)} · {filingText(filing)}
        </Text>
        {reason ? (
          <Text variant="bodySmall" tone="accent" numberOfLines={2}>
            {reason}
          </Text>
        ) : null}
      </Tappable>
    </Line>
  );
}

const styles = StyleSheet.create({
  tick: { paddingLeft: space.lg, paddingRight: space.sm, justifyContent: 'center' },
  content: { paddingVertical: space.sm, paddingLeft: space.xs, paddingRight: space.lg },
});
