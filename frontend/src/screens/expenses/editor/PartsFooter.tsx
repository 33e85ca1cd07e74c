import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, layoutStyles, Line } from '../../../shared/ui';
import { ProblemLine } from './ProblemLine';
import { problemText } from './problemText';
import { withRestShared } from './readParts';
import type { ExpenseForm } from './useExpenseForm';
import type { Texts } from './values';

interface PartsFooterProps {
  form: ExpenseForm;
  of: 'split' | 'payers';
  texts: Texts;
  onChange(texts: Texts): void;
  onClose(): void;
}

/** Under a sheet of amounts or percentages: how far they are off, and a way to fill in the rest. */
export function PartsFooter({ form, of, texts, onChange, onClose }: PartsFooterProps): ReactElement {
  const { t } = useTranslation();
  const problem = problemText(form, of);
  const completed = withRestShared(texts, form.reading[of].problem, form.values.currency, form.context);
  return (
    <>
      {problem && <ProblemLine {...problem} />}
      <Line gap="sm">
        {completed && (
          <Button kind="soft" label={t('expenses.split.shareRest')} onPress={() => onChange(completed)} />
        )}
        <Button label={t('common.done')} onPress={onClose} style={layoutStyles.grow} />
      </Line>
    </>
  );
}
