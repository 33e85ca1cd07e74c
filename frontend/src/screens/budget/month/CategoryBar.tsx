import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CategoryLine } from '../../../features/budget/month';
import { categoryIcon, categoryName } from '../../../features/budget/names';
import { useFormat } from '../../../shared/i18n/format';
import { useColors } from '../../../shared/theme';
import { IconTile } from '../../../shared/ui';
import { MeterRow } from '../MeterRow';

interface CategoryBarProps {
  line: CategoryLine;
  /** A category without a limit shows, in grey, its part of this. */
  totalMinor: number;
  currency: string;
  onPress(): void;
}

export function CategoryBar({
  line: { category, spentMinor, limitMinor },
  totalMinor,
  currency,
  onPress,
}: CategoryBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const row = {
    left: <IconTile name={categoryIcon(category)} />,
    title: categoryName(category),
    amount: format.money(spentMinor, currency),
    onPress,
  };
  if (limitMinor === null)
    return <MeterRow {...row} fraction={spentMinor / totalMinor} color={colors.outline} />;

  const isOver = spentMinor > limitMinor;
  return (
    <MeterRow
      {...row}
      fraction={spentMinor / limitMinor}
      color={isOver ? colors.error : undefined}
      note={t(isOver ? 'budget.over' : 'budget.left', {
        amount: format.money(Math.abs(limitMinor - spentMinor), currency),
      })}
      noteTone={isOver ? 'negative' : 'muted'}
      aside={t('budget.of', { amount: format.money(limitMinor, currency) })}
    />
  );
}
