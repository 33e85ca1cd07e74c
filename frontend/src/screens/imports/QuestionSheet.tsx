import type { BudgetFileOptions, ImportQuestion } from '@fairpenny/core/imports';
import { Decimal, toTypedDecimal } from '@fairpenny/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/i18n/format';
import { Card, ListRow, Sheet, Text } from '../../shared/ui';
import { ColumnsSheet } from './ColumnsSheet';

interface QuestionSheetProps {
  question: ImportQuestion;
  onAnswer(answer: Partial<BudgetFileOptions>): void;
  onClose(): void;
}

export function QuestionSheet({ question, onAnswer, onClose }: QuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (question.kind === 'columns')
    return (
      <ColumnsSheet question={question} onAnswer={(columns) => onAnswer({ columns })} onClose={onClose} />
    );

  const { kind, line, value } = question;
  return (
    <Sheet title={t(`imports.ask.${kind}`)} onClose={onClose}>
      <Text variant="bodyLarge">{t('imports.ask.lineSays', { line, value })}</Text>
      <Card>
        {kind === 'dateOrder'
          ? question.choices.map(({ answer, reading }) => (
              <ListRow
                key={answer}
                title={format.date(reading, { day: 'numeric', month: 'long', year: 'numeric' })}
                subtitle={t(`imports.dateOrders.${answer}`)}
                onPress={() => onAnswer({ dateOrder: answer })}
              />
            ))
          : question.choices.map(({ answer, reading }) => (
              <ListRow
                key={answer}
                title={toTypedDecimal(Decimal(reading).toFixed(), format.locale)}
                subtitle={t(value.includes(answer) ? 'imports.ask.decimals' : 'imports.ask.thousands')}
                onPress={() => onAnswer({ decimalMark: answer })}
              />
            ))}
      </Card>
    </Sheet>
  );
}
