import type { ReactElement } from 'react';
import { Icon, layoutStyles, Line, Text } from '../../../shared/ui';
import type { ProblemText } from './problemText';

export function ProblemLine({ rule, gap }: ProblemText): ReactElement {
  return (
    <Line gap="sm" padX="xs" aria-live="polite">
      <Icon name="alert-circle-outline" size={20} tone="negative" />
      <Text variant="titleSmall" tone="negative" style={layoutStyles.grow}>
        {rule}
      </Text>
      {gap ? (
        <Text tone="negative" align="right" figures style={layoutStyles.shrink}>
          {gap}
        </Text>
      ) : null}
    </Line>
  );
}
