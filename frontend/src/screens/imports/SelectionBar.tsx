import type { PreviewRow } from '@fairpenny/core/preview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/i18n/format';
import { Button, Chip, ChipBar, Column, Line, Section } from '../../shared/ui';
import { FILTERS, type Filter } from './usePreview';
import { counted } from './wording';

interface SelectionBarProps {
  rowsBy: Record<Filter, PreviewRow[]>;
  ticked: PreviewRow[];
  filter: Filter;
  onFilter(filter: Filter): void;
  /** Ticks or unticks the rows that the filter shows. */
  onTick(ticked: boolean): void;
}

export function SelectionBar({ rowsBy, ticked, filter, onFilter, onTick }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const filters = FILTERS.filter((name) => rowsBy[name].length > 0);
  return (
    <Column>
      {filters.length > 1 && (
        <ChipBar>
          {filters.map((name) => (
            <Chip
              key={name}
              label={t(`imports.filters.${name}`, counted(rowsBy[name].length))}
              selected={name === filter}
              onPress={() => onFilter(name)}
            />
          ))}
        </ChipBar>
      )}
      <Section
        title={t('imports.preview.ticked', {
          ticked: format.number(ticked.length),
          all: format.number(rowsBy.all.length),
        })}
        aside={
          <Line>
            {(['all', 'none'] as const).map((choice) => (
              <Button
                key={choice}
                kind="text"
                label={t(`imports.select.${choice}`)}
                fullLabel={t(`imports.select.${choice}Full`)}
                onPress={() => onTick(choice === 'all')}
              />
            ))}
          </Line>
        }
      />
    </Column>
  );
}
