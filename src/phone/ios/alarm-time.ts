// When a system alarm sounds. Its id spells that out, so a list of ids says all that is armed.
import {
  addDays,
  instantOf,
  minuteOfDay,
  MINUTES_PER_DAY,
  wallTimeAt,
  weekdayOf,
  WEEKDAYS,
  type Instant,
  type MinuteOfDay,
  type Weekday,
  type Zone,
} from '@/domain/time';

export type AlarmTime =
  /** Sounds once, at the same instant in any zone. */
  | { readonly kind: 'fixed'; readonly at: Instant }
  /** Follows the zone and repeats unattended, but cannot leave out a date or start on one. */
  | { readonly kind: 'weekly'; readonly minute: MinuteOfDay; readonly weekdays: readonly Weekday[] };

export interface Alarm {
  readonly time: AlarmTime;
  readonly title: string;
  readonly button: string;
  /** A file in the app's bundle. */
  readonly sound: string;
}

const WEEKLY_CODES = 2 ** 8 * MINUTES_PER_DAY;

const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');

/** Equal alarms have equal ids, so one that is already armed costs nothing. */
export function idOf({ time, title, button, sound }: Alarm): string {
  const look = [...`${title}|${button}|${sound}`].reduce(
    (hash, letter) => (Math.imul(hash, 31) + letter.charCodeAt(0)) >>> 0,
    0,
  );
  const code =
    time.kind === 'fixed'
      ? time.at
      : time.weekdays.reduce((days, day) => days + 2 ** day, 0) * MINUTES_PER_DAY + time.minute;
  return `${hex(look, 8)}-0000-8000-8000-${hex(code, 12)}`;
}

export function timeOf(id: string): AlarmTime {
  const code = parseInt(id.slice(-12), 16);
  if (code >= WEEKLY_CODES) return { kind: 'fixed', at: code as Instant };
  const days = Math.floor(code / MINUTES_PER_DAY);
  return { kind: 'weekly', minute: minuteOfDay(code), weekdays: WEEKDAYS.filter((day) => days & (2 ** day)) };
}

/** Whether it sounds from one instant to another, both included and under a day apart. */
export function soundsWithin(time: AlarmTime, from: Instant, to: Instant, zone: Zone): boolean {
  const within = (at: Instant): boolean => at >= from && at <= to;
  if (time.kind === 'fixed') return within(time.at);
  const { date: first } = wallTimeAt(from, zone);
  return [addDays(first, -1), first, addDays(first, 1)].some(
    (date) =>
      time.weekdays.includes(weekdayOf(date)) && within(instantOf({ date, minute: time.minute }, zone)),
  );
}
