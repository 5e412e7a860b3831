import dayjs from 'dayjs';

import { createMountainCourse } from './simulator/mountainCourse';
import { simulateTrackPoints } from './simulator/ride';
import type { NewRun } from '../src/database/runTypes';

const COURSES = {
  mainRoad: { spotName: 'Bormio', options: {} },
  forest: {
    spotName: 'Bormio',
    options: { seed: 8, lengthM: 1670, start: { lat: 46.455, lng: 10.385 } },
  },
  village: {
    spotName: 'Livigno',
    options: { seed: 17, lengthM: 1040, start: { lat: 46.54, lng: 10.14 } },
  },
};

const DEMO_RUNS = [
  { name: 'Demo morning run', course: 'mainRoad', sport: 'longboard', pace: 1.03, ageH: 0.2 },
  { name: 'Demo forest line', course: 'forest', sport: 'mountain_bike', pace: 0.55, ageH: 0.6 },
  { name: 'Demo warm-up', course: 'village', sport: 'longboard', pace: 0.7, ageH: 1 },
  { name: 'Demo lunch run', course: 'mainRoad', sport: 'longboard', pace: 1, ageH: 144 },
  {
    name: 'Demo run with a very long name, down to the old stone bridge',
    course: 'forest',
    sport: 'mountain_bike',
    pace: 0.5,
    ageH: 144.7,
  },
  { name: 'Demo first try', course: 'mainRoad', sport: 'longboard', pace: 0.85, ageH: 1100 },
] as const;

/** Generated local runs for the preview, newest first. */
export function createDemoRuns(nowMs: number): NewRun[] {
  return DEMO_RUNS.map(({ name, course, sport, pace, ageH }, index) => {
    const start = dayjs(nowMs).subtract(ageH * 60, 'minute');
    return {
      id: crypto.randomUUID(),
      name,
      sport,
      mode: 'auto',
      utcOffsetMinutes: start.utcOffset(),
      spotName: COURSES[course].spotName,
      countryCode: 'IT',
      points: simulateTrackPoints(createMountainCourse(COURSES[course].options), {
        seed: 101 + index,
        pace,
        gpsErrorM: 1.5,
        startTimestampMs: start.valueOf(),
      }),
    };
  });
}
