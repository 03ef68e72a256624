import { MINUTE_MS } from './examTime';

export const DAY_MS = 86_400_000;

/** Returns the date of `time` in the device's current time zone, as days since 1 January 1970. */
export function getLocalDay(time: number): number {
  return Math.floor((time - new Date(time).getTimezoneOffset() * MINUTE_MS) / DAY_MS);
}

/** Returns the time at which the local day that is `dayOffset` days after that of `time` begins. */
export function getLocalMidnight(time: number, dayOffset: number): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}
