import { dayOf, startOf, type Day } from '@fairpenny/core/dates';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Calendar, de, en, registerTranslation } from 'react-native-paper-dates';
import { useFormat } from '../i18n/format';
import { currentLanguage } from '../i18n/language';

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
  return (
    <Calendar
      mode="single"
      locale={locale}
      startYear={1990}
      endYear={2100}
      startWeekOnMonday={getCalendars()[0].firstWeekday !== SUNDAY}
      date={value ? startOf(value) : undefined}
      onChange={({ date }) => date && onChange(dayOf(date))}
    />
  );
}
