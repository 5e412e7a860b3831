import { formatDuration, formatPreciseDuration, formatRunDate, formatRunTime } from '../formatTime';

const NOW_MS = new Date(2027, 0, 9, 12).getTime();

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [59.6, '1:00'],
    [169, '2:49'],
    [8049, '2:14:09'],
  ])('formats %d s as %s', (durationS, expected) => {
    expect(formatDuration(durationS)).toBe(expected);
  });
});

describe('formatPreciseDuration', () => {
  it.each([
    [151.84, '2:31.8'],
    [59.97, '1:00.0'],
  ])('formats %d s as %s', (durationS, expected) => {
    expect(formatPreciseDuration(durationS)).toBe(expected);
  });
});

describe('formatRunDate', () => {
  it.each([
    ['2027-01-09T10:00Z', 'Today'],
    ['2027-01-08T10:00Z', 'Yesterday'],
    ['2027-01-03T10:00Z', 'Sunday, 3 January'],
    ['2026-12-12T10:00Z', '12 December 2026'],
  ])('formats %s as %s', (startedAt, expected) => {
    expect(formatRunDate({ startedAt, utcOffsetMinutes: 0 }, 'long', NOW_MS)).toBe(expected);
  });

  it('uses the date at utcOffsetMinutes', () => {
    const run = { startedAt: '2027-01-04T01:00Z', utcOffsetMinutes: -480 };

    expect(formatRunDate(run, 'short', NOW_MS)).toBe('3 Jan');
  });
});

describe('formatRunTime', () => {
  it.each([
    [true, '17:05'],
    [false, '5:05 PM'],
  ])('formats with uses24HourClock %s as %s', (uses24HourClock, expected) => {
    const run = { startedAt: '2027-01-04T01:05Z', utcOffsetMinutes: -480 };

    expect(formatRunTime(run, uses24HourClock)).toBe(expected);
  });
});
