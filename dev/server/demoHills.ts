import type { Sport } from '../../src/domain/run';
import type { Course } from '../simulator/course';
import { createMountainCourse } from '../simulator/mountainCourse';

export interface DemoHill {
  spotName: string;
  course: Course;
  runCount: number;
  /** Assigned to the hill's runs in rotation. */
  sports: Sport[];
}

const ROAD_SPORTS: Sport[] = ['longboard', 'longboard', 'longboard', 'longboard', 'mountain_bike'];
const TRAIL_SPORTS: Sport[] = ['mountain_bike'];
const SNOW_SPORTS: Sport[] = ['snowboard', 'snowboard', 'ski'];

type HillRow = [
  spotName: string,
  lat: number,
  lng: number,
  startAltitudeM: number,
  lengthM: number,
  seed: number,
  runCount: number,
  sports: Sport[],
];

const HILL_ROWS: HillRow[] = [
  ['Bormio', 46.452, 10.388, 1950, 1670, 5, 8, TRAIL_SPORTS],
  ['Bormio', 46.491, 10.359, 1420, 1040, 8, 5, ROAD_SPORTS],
  ['Livigno', 46.535, 10.155, 2350, 1850, 14, 9, TRAIL_SPORTS],
  ['Stelvio Pass', 46.522, 10.425, 2480, 3200, 17, 7, ROAD_SPORTS],
  ['St. Moritz', 46.506, 9.823, 2480, 2300, 18, 6, SNOW_SPORTS],
  ['Whistler', 50.1, -122.95, 1180, 2600, 19, 10, TRAIL_SPORTS],
  ['San Francisco', 37.7544, -122.4477, 270, 1200, 20, 8, ROAD_SPORTS],
  ['Barcelona', 41.42, 2.12, 480, 1900, 23, 6, ROAD_SPORTS],
  ['Queenstown', -45.027, 168.648, 790, 1500, 5, 4, TRAIL_SPORTS],
  ['Cape Town', -33.947, 18.402, 360, 1350, 14, 3, ROAD_SPORTS],
  ['Niseko', 42.865, 140.68, 1050, 1750, 8, 3, SNOW_SPORTS],
];

/** Generated descents near real places. The first is the ride simulator's default course. */
export function createDemoHills(): DemoHill[] {
  return [
    { spotName: 'Bormio', course: createMountainCourse(), runCount: 18, sports: ROAD_SPORTS },
    ...HILL_ROWS.map(([spotName, lat, lng, startAltitudeM, lengthM, seed, runCount, sports]) => ({
      spotName,
      course: createMountainCourse({ start: { lat, lng }, startAltitudeM, lengthM, seed }),
      runCount,
      sports,
    })),
  ];
}
