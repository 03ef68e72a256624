const LOCALE = 'it-IT';

/** Italian Intl.NumberFormat omits the separator in four-digit numbers; the app shows "7.106". */
export function formatGroupedNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** Formats a duration as mm:ss, rounding up so that a countdown reads 00:00 only at its end. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / 1000);
  return [Math.floor(totalSeconds / 60), totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Formats "2025-04-23" as "23 aprile 2025" in every time zone. */
export function formatIsoDate(isoDate: string): string {
  const options = { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' } as const;
  return new Intl.DateTimeFormat(LOCALE, options).format(new Date(isoDate));
}

let timestampFormat: Intl.DateTimeFormat | undefined;

/** The formatter is created once, on first use: creating one is slow, and launch needs none. */
export function formatTimestamp(timestamp: number): string {
  timestampFormat ??= new Intl.DateTimeFormat(LOCALE, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
  return timestampFormat.format(timestamp);
}

/** Returns "A, B e C". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
  return items.join(', ').replace(/, ([^,]*)$/, ' e $1');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
