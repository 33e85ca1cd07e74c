import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '../../features/ledger/entries';
import { useToday } from '../../shared/device/useToday';
import { DayRow } from '../../shared/forms';
import { useFormat } from '../../shared/i18n/format';
import { space } from '../../shared/theme';
import { Button, Card, Chip, Line, Sheet } from '../../shared/ui';
import { commonPeriods, isSamePeriod, periodText } from './periods';

export function PeriodChip({
  period,
  onChange,
}: {
  period: Period;
  onChange(period: Period): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const { from, to } = period;

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={periodText(period, today, format)}
        selected={Boolean(from || to)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('ledger.period.title')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <Line wrap style={{ columnGap: space.sm }}>
            {commonPeriods(today).map((choice) => (
              <Chip
                key={choice.label}
                label={choice.label}
                selected={isSamePeriod(choice.period, period)}
                onPress={() => {
                  close();
                  onChange(choice.period);
                }}
              />
            ))}
          </Line>
          <Card>
            <DayRow
              title={t('ledger.period.from')}
              value={from ?? null}
              onChange={(day) => onChange({ from: day, to: to && to < day ? undefined : to })}
              onClear={() => onChange({ from: undefined, to })}
            />
            <DayRow
              title={t('ledger.period.to')}
              value={to ?? null}
              onChange={(day) => onChange({ from: from && from > day ? undefined : from, to: day })}
              onClear={() => onChange({ from, to: undefined })}
            />
          </Card>
        </Sheet>
      )}
    </>
  );
}
