import { daysBetween, plusDays, today, type Day } from '@fairpenny/core/dates';
import { toDecimalText } from '@fairpenny/core/money';

const HOLDER = 'Sandbox Customer';
const CURRENT = { resourceId: 'current', name: 'Current account', iban: 'DE89370400440532013000' };
const SAVINGS = { resourceId: 'savings', name: 'Savings account', iban: 'DE62370400440532013001' };
export const ACCOUNTS = [CURRENT, SAVINGS].map((account) => ({ ...account, currency: 'EUR' }));

interface Habit {
  /** The other party. Without one, the booking is the bank's own. */
  name?: string;
  iban?: string;
  text: string;
  amountMinor: number;
  /** How much more it may cost. */
  spreadMinor?: number;
  when: { dayOfMonth: number } | { everyDays: number };
}

const card = (name: string, amountMinor: number, spreadMinor: number, everyDays: number): Habit => ({
  name,
  text: 'Card payment',
  amountMinor,
  spreadMinor,
  when: { everyDays },
});

const saving = { name: HOLDER, text: 'Monthly saving', when: { dayOfMonth: 2 } };

const HABITS: Record<string, Habit[]> = {
  current: [
    { name: 'Nordlicht Studio GmbH', text: 'Salary', amountMinor: 284_000, when: { dayOfMonth: 28 } },
    { name: 'Lindenhof Lettings', text: 'Rent', amountMinor: -89_000, when: { dayOfMonth: 1 } },
    { name: 'City Power', text: 'Electricity', amountMinor: -6400, when: { dayOfMonth: 5 } },
    { name: 'Funkwelle Mobile', text: 'Phone plan', amountMinor: -1999, when: { dayOfMonth: 17 } },
    { text: 'Account fee', amountMinor: -390, when: { dayOfMonth: 27 } },
    { ...saving, iban: SAVINGS.iban, amountMinor: -25_000 },
    card('Greenmarket', -1850, 4200, 4),
    card('Café Morgenrot', -320, 640, 5),
    card('City Transit', -320, 0, 6),
    card('Trattoria Lucia', -2400, 3100, 13),
  ],
  savings: [
    { ...saving, iban: CURRENT.iban, amountMinor: 25_000 },
    { text: 'Interest', amountMinor: 712, when: { dayOfMonth: 28 } },
  ],
};

/** Newest first. A day always has the same bookings, so that reading it again finds duplicates. */
export function bookingsOf(accountId: string, from: Day): object[] {
  const days = Array.from({ length: daysBetween(from, today()) + 1 }, (_, back) => plusDays(today(), -back));
  return days.flatMap((day) => {
    const number = daysBetween('2000-01-01', day);
    const isDue = ({ when }: Habit): boolean =>
      'everyDays' in when ? number % when.everyDays === 0 : Number(day.slice(8)) === when.dayOfMonth;

    return (HABITS[accountId] ?? [])
      .filter(isDue)
      .map(({ name, iban, text, amountMinor, spreadMinor = 0 }) => {
        const side = amountMinor < 0 ? 'creditor' : 'debtor';
        const amount = toDecimalText(amountMinor - ((number * 7919) % (spreadMinor + 1)), 'EUR');
        return {
          bookingDate: day,
          valueDate: day,
          transactionAmount: { currency: 'EUR', amount },
          [`${side}Name`]: name,
          [`${side}Account`]: iban && { iban },
          remittanceInformationUnstructured: text,
        };
      });
  });
}
