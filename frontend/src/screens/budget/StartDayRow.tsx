import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '../../shared/theme';
import { Column, Line, ListRow, Sheet, Tappable, Text } from '../../shared/ui';

const START_DAYS = Array.from({ length: 28 }, (_, index) => index + 1);

export function StartDayRow({
  value,
  onChange,
}: {
  value: number;
  onChange(day: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const title = t('budget.settings.startDay');
  function choose(day: number): void {
    setOpen(false);
    onChange(day);
  }
  return (
    <>
      <ListRow
        icon="calendar-start-outline"
        title={title}
        value={t('budget.settings.day', { day: value })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} scrolls={false} onClose={() => setOpen(false)}>
          <Column padX="lg">
            <Text tone="muted" style={styles.hint}>
              {t('budget.settings.startDayHint')}
            </Text>
          </Column>
          <Line wrap role="radiogroup" aria-label={title} padX="xs" padY="lg">
            {START_DAYS.map((day) => (
              <Tappable
                key={day}
                role="radio"
                aria-checked={day === value}
                aria-label={t('budget.settings.day', { day })}
                onPress={() => choose(day)}
                style={[styles.day, day === value && { backgroundColor: colors.primary }]}
              >
                <Text
                  variant="titleMedium"
                  align="center"
                  figures
                  style={day === value && { color: colors.onPrimary }}
                >
                  {day}
                </Text>
              </Tappable>
            ))}
          </Line>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.xs },
  day: { width: '14.28%', minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.md },
});
