import type { Day } from '../../dates';
import * as field from '../../tables/fields';
import type { DateOrder } from '../questions';
import { keyOf, keysOf } from './text';

/** The day that a text means in each order in which it is one. */
export type DateReadings = Partial<Record<DateOrder, Day>>;

const MONTH_NAMES = [
  'january, januar, jänner, janvier, enero, gennaio, januari, janeiro, stycznia',
  'february, februar, février, febrero, febbraio, februari, fevereiro, lutego',
  'march, märz, mrz, mars, marzo, maart, mrt, março, marts, marca',
  'april, avril, abril, aprile, kwietnia',
  'may, mai, mayo, maggio, mei, maio, maja',
  'june, juni, juin, junio, giugno, junho, czerwca',
  'july, juli, juillet, julio, luglio, julho, lipca',
  'august, août, agosto, augustus, augusti, sierpnia',
  'september, septembre, septiembre, settembre, setembro, września',
  'october, oktober, octobre, octubre, ottobre, outubro, października',
  'november, novembre, noviembre, novembro, listopada',
  'december, dezember, décembre, diciembre, dicembre, dezembro, grudnia',
].map(keysOf);

const LONGEST_DATE = 50;
// The time and its offset are dropped, not converted: the day is the one that the user saw.
const TIME = /(T|,? +)\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([AP]M)? ?[A-Z]{0,4}([+-]\d\d(:?\d\d)?)?$/i;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;

/** The number of the one month that the word names or abbreviates. */
function monthNamed(word: string): string | undefined {
  if (!/^\D{3,}$/.test(word)) return undefined;
  const key = keyOf(word);
  const months = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(key)) ? [String(index + 1)] : [],
  );
  return months.length === 1 ? months[0] : undefined;
}

function dayFrom(year: string, month: string, day: string): Day | undefined {
  const fullYear = year.length === 2 ? (year < '70' ? '20' : '19') + year : year;
  const text = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^\d{4}-(0\d|1[0-2])-\d\d$/.test(text) ? field.day.safeParse(text).data : undefined;
}

const inAnyOrder = (day: Day | undefined): DateReadings => ({ DMY: day, MDY: day, YMD: day });

export function parseDate(text: string): DateReadings {
  if (text.length > LONGEST_DATE) return {};
  const [first, second, third, ...rest] = text
    .normalize('NFKC')
    .replace(TIME, '')
    .replace(COMPACT, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th|er)\b/, '$1')
    .split(/ de |[-/.,'\s年月日]+/)
    .filter(Boolean);
  if (!first || !second || !third || rest.length > 0) return {};

  const [monthFirst, monthSecond] = [monthNamed(first), monthNamed(second)];
  if (monthFirst) return inAnyOrder(dayFrom(third, monthFirst, second));
  if (first.length === 4) return inAnyOrder(dayFrom(first, monthSecond ?? second, third));
  if (monthSecond) return inAnyOrder(dayFrom(third, monthSecond, first));
  return {
    DMY: dayFrom(third, second, first),
    MDY: dayFrom(third, first, second),
    YMD: dayFrom(first, second, third),
  };
}

export const isDate = (text: string): boolean => Object.values(parseDate(text)).some(Boolean);
