import type { ReactElement } from 'react';
import { Icon, Line, Text } from '../../../shared/ui';
import type { ProblemText } from './problemText';

export function ProblemLine({ rule, gap }: ProblemText): ReactElement {
  return (
    <Line gap="sm" padX="xs" aria-live="polite">
      <Icon name="alert-circle-outline" size={20} tone="negative" />
      <Line grow wrap gap="xs" justify="space-between">
        <Text variant="titleSmall" tone="negative">
          {rule}
        </Text>
        {gap ? (
          <Text tone="negative" figures>
            {gap}
          </Text>
        ) : null}
      </Line>
    </Line>
  );
}
