import type { DateSection } from '@/core/dateSections';

const wholeNumber = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const tenths = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

export function formatCount(count: number): string {
  return wholeNumber.format(count);
}

/** "1 file", "2,000 files". */
export function counted(count: number, noun: 'file' | 'folder' | 'record'): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? `${formatCount(kilobytes)}\u00a0KB`
    : `${tenths.format(kilobytes / 1024)}\u00a0MB`;
}

const DATE_DETAIL: Record<DateSection, Intl.DateTimeFormatOptions> = {
  Today: { hour: 'numeric', minute: '2-digit' },
  Yesterday: { hour: 'numeric', minute: '2-digit' },
  'Earlier This Week': { weekday: 'long' },
  'Earlier This Month': { month: 'short', day: 'numeric' },
  'This Year': { month: 'short', day: 'numeric' },
  Older: { year: 'numeric', month: 'short', day: 'numeric' },
};

// A formatter is slow to make, and keeps the time zone that it was made in.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Gives only what the section's title leaves open. */
export function formatDate(time: number, section: DateSection): string {
  const key = `${section} ${new Date().getTimezoneOffset()}`;
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(undefined, DATE_DETAIL[section]);
  dateFormats.set(key, format);
  return format.format(time);
}
