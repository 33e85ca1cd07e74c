import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, layoutStyles, Line } from '../../../shared/ui';
import { ProblemLine } from './ProblemLine';
import { problemText } from './problemText';
import { withRestShared } from './readParts';
import type { ExpenseForm } from './useExpenseForm';
import type { PartFields } from './usePartFields';

interface PartsFooterProps {
  form: ExpenseForm;
  fields: PartFields;
  onClose(): void;
}

/** Says how far the fields are off. The rest goes into the empty field that was tapped, or else into all. */
export function PartsFooter({ form, fields, onClose }: PartsFooterProps): ReactElement {
  const { t } = useTranslation();
  const { texts, focusedId } = fields;
  const problem = problemText(form, fields.of);
  const only = focusedId && !texts[focusedId] ? { memberIds: [focusedId] } : undefined;
  const completed = withRestShared(texts, fields.problem, form.values.currency, { ...form.context, ...only });
  return (
    <>
      {problem && <ProblemLine {...problem} />}
      <Line gap="sm">
        {completed && (
          <Button
            kind="soft"
            label={t(only ? 'expenses.split.restHere' : 'expenses.split.shareRest')}
            onPress={() => fields.setTexts(completed)}
          />
        )}
        <Button label={t('common.done')} onPress={onClose} style={layoutStyles.grow} />
      </Line>
    </>
  );
}
