import type { SplitwiseEntry, SplitwiseFile } from '@fairpenny/core/imports';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { entriesByCurrency } from '../../features/splitwise/plan';
import { useFormat, type Format } from '../../shared/i18n/format';
import { Card, Icon, ListRow, Section, Sheet, Tag } from '../../shared/ui';
import { LongList } from '../../shared/ui/LongList';
import { countText } from '../ledger/wording';

const REMARKS = [
  { remark: 'reconstructed', icon: 'call-split' },
  { remark: 'rounded', icon: 'approximately-equal' },
  { remark: 'skipped', icon: 'playlist-remove' },
] as const;
type Remark = (typeof REMARKS)[number]['remark'];

function linesWith(remark: Remark, file: SplitwiseFile): { id: string; line: number; text: string }[] {
  const lines =
    remark === 'skipped'
      ? file.skipped
      : file.entries
          .filter((entry) =>
            remark === 'rounded' ? entry.rounded : entry.kind === 'expense' && entry.reconstructed,
          )
          .map(({ line, description }) => ({ line, text: description }));
  return lines.map(({ line, text }, index) => ({ id: String(index), line, text }));
}

function describe(entries: readonly SplitwiseEntry[], format: Format): { title: string; subtitle: string } {
  const counts = (['expense', 'payment'] as const).flatMap((kind) => {
    const { length } = entries.filter((entry) => entry.kind === kind);
    return length > 0 ? countText(kind, length, format) : [];
  });
  const [first = '', ...later] = entries.map((entry) => entry.date).sort();
  return { title: format.list(counts), subtitle: format.dayRange(first, later.at(-1) ?? first) };
}

/** What the file holds, and each way in which the import departs from it. */
export const FileContents = memo(function FileContents({ file }: { file: SplitwiseFile }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState<Remark>();
  const currencies = entriesByCurrency(file);
  const remarks = REMARKS.flatMap(({ remark, icon }) => {
    const lines = linesWith(remark, file);
    const title = t(`splitwise.${remark}.title`, {
      count: lines.length,
      number: format.number(lines.length),
    });
    return lines.length > 0 ? { remark, icon, lines, title } : [];
  });
  const opened = remarks.find(({ remark }) => remark === shown);

  return (
    <Section title={t('splitwise.contents')}>
      <Card>
        {currencies.map(({ currency, entries }) => (
          <ListRow
            key={currency}
            icon="receipt-text-outline"
            {...describe(entries, format)}
            right={<Tag label={currency} />}
          />
        ))}
        {currencies.length > 1 && (
          <ListRow
            icon="cash-multiple"
            title={t('splitwise.currencies.title', { number: currencies.length })}
            subtitle={t('splitwise.currencies.detail')}
          />
        )}
        {file.totalsChecked ? (
          <ListRow
            left={<Icon name="check-circle-outline" tone="positive" />}
            title={t('splitwise.totalsMatch')}
          />
        ) : (
          <ListRow
            icon="help-circle-outline"
            title={t('splitwise.noTotals.title')}
            subtitle={t('splitwise.noTotals.detail')}
          />
        )}
        {remarks.map(({ remark, icon, title }) => (
          <ListRow
            key={remark}
            icon={icon}
            title={title}
            subtitle={t(`splitwise.${remark}.detail`)}
            onPress={() => setShown(remark)}
          />
        ))}
      </Card>
      {opened && (
        <Sheet tall scrolls={false} title={opened.title} onClose={() => setShown(undefined)}>
          <LongList
            items={opened.lines}
            renderItem={({ line, text }) => <ListRow title={text} subtitle={t('splitwise.line', { line })} />}
          />
        </Sheet>
      )}
    </Section>
  );
});
