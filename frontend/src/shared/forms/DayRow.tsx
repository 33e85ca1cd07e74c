import { plusDays, today, type Day } from '@fairpenny/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/format';
import { radius, useColors } from '../theme';
import { Chip, ChipBar, Column, lazy, ListRow, Sheet, type IconName } from '../ui';

const DayCalendar = lazy(() => import('./DayCalendar'));

interface DayProps {
  title: string;
  value: Day | null;
  onChange(day: Day): void;
  /** Offers "No date". */
  onClear?(): void;
}

function DaySheet({
  title,
  value,
  onChange,
  onClear,
  onClose,
}: DayProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { surface } = useColors();
  function choose(day: Day | null): void {
    onClose();
    if (day) onChange(day);
    else onClear?.();
  }
  return (
    <Sheet title={title} onClose={onClose} scrolls={false}>
      <Column padX="lg" padY="xs">
        <ChipBar>
          {[today(), plusDays(today(), -1)].map((day) => (
            <Chip
              key={day}
              label={format.relativeDay(day)}
              selected={day === value}
              onPress={() => choose(day)}
            />
          ))}
          {onClear && <Chip label={t('common.noDate')} selected={!value} onPress={() => choose(null)} />}
        </ChipBar>
      </Column>
      <View style={[styles.calendar, { backgroundColor: surface }]}>
        <DayCalendar value={value} onChange={choose} />
      </View>
    </Sheet>
  );
}

export function DayRow({ icon = 'calendar-outline', ...day }: DayProps & { icon?: IconName }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={day.title}
        value={day.value ? format.relativeDay(day.value) : t('common.noDate')}
        onPress={() => setOpen(true)}
      />
      {open && <DaySheet {...day} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: {
    height: 420,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    overflow: 'hidden',
  },
});
