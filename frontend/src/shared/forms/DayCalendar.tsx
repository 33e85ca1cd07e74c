import { dayOf, startOf, type Day } from '@fairpenny/core/dates';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, de, en, registerTranslation } from 'react-native-paper-dates';
import { useFormat } from '../i18n/format';
import { currentLanguage } from '../i18n/language';
import { useColors } from '../theme';

const SUNDAY = 1;

export default function DayCalendar({
  value,
  onChange,
}: {
  value: Day | null;
  onChange(day: Day): void;
}): ReactElement {
  const { locale } = useFormat();
  registerTranslation(locale, { en, de }[currentLanguage()]);
  // The calendar fades its month's name, which needs the full text colour to stay readable.
  const theme = useTheme({ colors: { onSurfaceVariant: useColors().onSurface } });
  return (
    <ThemeProvider theme={theme}>
      <Calendar
        mode="single"
        locale={locale}
        startYear={1990}
        endYear={2100}
        startWeekOnMonday={getCalendars()[0].firstWeekday !== SUNDAY}
        date={value ? startOf(value) : undefined}
        onChange={({ date }) => date && onChange(dayOf(date))}
      />
    </ThemeProvider>
  );
}
