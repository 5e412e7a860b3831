import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { Run } from '../domain/run';
import { i18n } from '../i18n';

dayjs.extend(utc);

export type RunStart = Pick<Run, 'startedAt' | 'utcOffsetMinutes'>;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationS: number): string {
  const totalSeconds = Math.round(durationS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats like `formatDuration`, with tenths of a second. */
export function formatPreciseDuration(durationS: number): string {
  const totalTenths = Math.round(durationS * 10);
  return `${formatDuration(Math.floor(totalTenths / 10))}.${totalTenths % 10}`;
}

function getLocalStart(run: RunStart): dayjs.Dayjs {
  return dayjs.utc(run.startedAt).add(run.utcOffsetMinutes, 'minute');
}

/** Formats the date on which the run was ridden, in the time zone of the ride. */
export function formatRunDate(run: RunStart, length: 'long' | 'short', nowMs: number): string {
  const start = getLocalStart(run);
  const now = dayjs(nowMs);
  switch (start.format(ISO_DATE_FORMAT)) {
    case now.format(ISO_DATE_FORMAT):
      return i18n.t('common.dates.today');
    case now.subtract(1, 'day').format(ISO_DATE_FORMAT):
      return i18n.t('common.dates.yesterday');
    default: {
      const year = start.year() === now.year() ? 'currentYear' : 'otherYear';
      return start.format(i18n.t(`common.dates.${length}.${year}`));
    }
  }
}

/** Formats the date with its year, for text that is read later or elsewhere. */
export function formatFullRunDate(run: RunStart): string {
  return getLocalStart(run).format(i18n.t('common.dates.long.otherYear'));
}

/** Formats the time of day at which the run started, in the time zone of the ride. */
export function formatRunTime(run: RunStart, uses24HourClock: boolean): string {
  return getLocalStart(run).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}
