import { groupBy } from '@fairpenny/core/collections';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeftOut } from '../../features/imports/source';
import { Card, ListRow, Section, Sheet, Text } from '../../shared/ui';
import { counted } from './wording';

const LINES_SHOWN = 20;

function Reason({ reason, lines }: { reason: LeftOut['reason']; lines: LeftOut[] }): ReactElement {
  const { t } = useTranslation();
  const shown = lines.filter(({ text }) => text).slice(0, LINES_SHOWN);
  return (
    <Section
      title={t(`imports.leftOut.${reason}`)}
      aside={<Text tone="muted">{counted(lines.length).number}</Text>}
    >
      {shown.length > 0 && (
        <Card padded>
          {shown.map(({ text }, index) => (
            <Text key={index}>{text}</Text>
          ))}
          {lines.length > shown.length && (
            <Text tone="muted">{t('imports.leftOut.more', counted(lines.length - shown.length))}</Text>
          )}
        </Card>
      )}
    </Section>
  );
}

/** Says how many lines gave no row, and opens the list of them. */
export function LeftOutRow({ leftOut }: { leftOut: LeftOut[] }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('imports.leftOut.title', counted(leftOut.length));
  return (
    <>
      <ListRow icon="playlist-remove" title={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {[...groupBy(leftOut, ({ reason }) => reason)].map(([reason, lines]) => (
            <Reason key={reason} reason={reason} lines={lines} />
          ))}
        </Sheet>
      )}
    </>
  );
}
