import type { Spelling } from '@fairpenny/core/imports';
import { toTypedDecimal } from '@fairpenny/core/money';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pickExport, readExport, type SpellingQuestion } from '../../features/splitwise/reading';
import type { PickedFile } from '../../shared/device/pickFile';
import { errorText } from '../../shared/i18n/errorText';
import { useFormat } from '../../shared/i18n/format';
import { Screen } from '../../shared/navigation/Screen';
import {
  Button,
  Card,
  Column,
  Drawing,
  IconTile,
  ListRow,
  Notice,
  notifyError,
  Section,
  Text,
} from '../../shared/ui';
import { Preview } from './Preview';

const STEPS = [
  { step: 'export', icon: 'numeric-1' },
  { step: 'choose', icon: 'numeric-2' },
  { step: 'invite', icon: 'numeric-3' },
] as const;

function Steps(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Column align="center" gap="sm">
        <Drawing scene="people" />
        <Text variant="bodyLarge" align="center">
          {t('splitwise.intro')}
        </Text>
      </Column>
      <Card>
        {STEPS.map(({ step, icon }) => (
          <ListRow
            key={step}
            left={<IconTile name={icon} />}
            title={t(`splitwise.steps.${step}.title`)}
            subtitle={t(`splitwise.steps.${step}.detail`)}
          />
        ))}
      </Card>
    </>
  );
}

/** Only a file that a spreadsheet has saved again leaves its dates or amounts in doubt. */
function Question({
  question,
  onAnswer,
}: {
  question: SpellingQuestion;
  onAnswer(answer: Spelling): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, line, value, choices } = question;
  return (
    <Section title={t('splitwise.question', { line, value })}>
      <Card>
        {choices.map(({ answer, reading }) => (
          <ListRow
            key={answer}
            title={
              kind === 'dateOrder'
                ? format.date(reading, { day: 'numeric', month: 'long', year: 'numeric' })
                : toTypedDecimal(reading, format.locale)
            }
            onPress={() => onAnswer({ [kind]: answer })}
          />
        ))}
      </Card>
    </Section>
  );
}

export function SplitwiseImportScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    data: reading,
    error,
    isPending,
    submittedAt,
    mutate: read,
  } = useMutation({
    mutationFn: ({ picked, spelling }: { picked: PickedFile; spelling: Spelling }) =>
      readExport(picked, spelling),
    gcTime: 0,
  });
  // With no locale to fall back on, the reader asks about a date in doubt and does not guess.
  const choose = (): void =>
    void pickExport().then((picked) => picked && read({ picked, spelling: {} }), notifyError);

  if (reading?.file)
    return (
      <Preview
        key={submittedAt}
        file={reading.file}
        fileName={reading.picked.name}
        onChooseAnother={choose}
      />
    );
  return (
    <Screen
      title={t('splitwise.title')}
      footer={
        <>
          {error && <Notice kind="error" text={errorText(error)} />}
          <Button
            icon="file-upload-outline"
            label={t(reading || error ? 'splitwise.chooseAnother' : 'splitwise.choose')}
            busy={isPending}
            onPress={choose}
          />
        </>
      }
    >
      {reading ? (
        <Question
          question={reading.question}
          onAnswer={(answer) =>
            read({ picked: reading.picked, spelling: { ...reading.spelling, ...answer } })
          }
        />
      ) : (
        <Steps />
      )}
    </Screen>
  );
}
