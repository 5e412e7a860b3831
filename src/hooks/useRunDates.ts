import { useServices } from './useServices';
import { formatRunDate, formatRunTime, type RunStart } from '../utils/formatTime';

interface RunDateFormatters {
  formatLongDate(run: RunStart): string;
  formatShortDate(run: RunStart): string;
  formatTime(run: RunStart): string;
  formatDateTime(run: RunStart): string;
}

export function useRunDates(): RunDateFormatters {
  const { clock, device } = useServices();
  const formatShortDate = (run: RunStart): string =>
    formatRunDate(run, 'short', clock.getTimestampMs());
  const formatTime = (run: RunStart): string => formatRunTime(run, device.uses24HourClock);

  return {
    formatLongDate: (run) => formatRunDate(run, 'long', clock.getTimestampMs()),
    formatShortDate,
    formatTime,
    formatDateTime: (run) => `${formatShortDate(run)}, ${formatTime(run)}`,
  };
}
