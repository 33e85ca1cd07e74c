import type { ReactElement, ReactNode } from 'react';
import { Bar, Column, layoutStyles, Line, Tappable, Text, type Tone } from '../../shared/ui';

interface MeterRowProps {
  left: ReactNode;
  title: string;
  amount: string;
  /** Without it, the row has no bar. */
  fraction?: number;
  color?: string;
  note?: string;
  noteTone?: Tone;
  aside?: string;
  onPress(): void;
}

/** An amount, over a bar that sets it against a limit, a target or a total. */
export function MeterRow({
  left,
  title,
  amount,
  fraction,
  color,
  note,
  noteTone = 'muted',
  aside,
  onPress,
}: MeterRowProps): ReactElement {
  return (
    <Tappable onPress={() => onPress()}>
      <Line gap="md" padX="lg" padY="md">
        {left}
        <Column grow gap="xs">
          <Line gap="sm">
            <Text variant="bodyLarge" numberOfLines={2} style={layoutStyles.grow}>
              {title}
            </Text>
            <Text variant="titleSmall" figures>
              {amount}
            </Text>
          </Line>
          {fraction !== undefined && <Bar fraction={fraction} color={color} />}
          {note || aside ? (
            <Line wrap gap="xs" justify="space-between">
              <Text variant="bodySmall" tone={noteTone}>
                {note}
              </Text>
              <Text variant="bodySmall" tone="muted">
                {aside}
              </Text>
            </Line>
          ) : null}
        </Column>
      </Line>
    </Tappable>
  );
}
