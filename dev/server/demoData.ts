import { randomUUID } from 'node:crypto';

import { createDemoHills, type DemoHill } from './demoHills';
import type { Sport } from '../../src/domain/run';
import { createRandom } from '../simulator/random';
import { simulateTrackPoints } from '../simulator/ride';

interface DemoRider {
  email: string;
  displayName: string;
  followedEmails: string[];
}

interface DemoRun {
  ownerEmail: string;
  clientRunId: string;
  name: string;
  sport: Sport;
  spotName: string;
  utcOffsetMinutes: number;
  trackJson: string;
}

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MAX_AGE_DAYS = 45;
const LNG_DEGREES_PER_HOUR = 15;
const FOLLOW_COUNT = 3;
const RIDER_LETTERS = [...'ABCDEFGH'];
const PACE_BY_SPORT: Record<Sport, number> = {
  longboard: 1,
  mountain_bike: 0.8,
  snowboard: 0.9,
  ski: 1,
  other: 0.8,
};

function getDemoEmail(letter: string): string {
  return `demo-${letter.toLowerCase()}@example.com`;
}

/** Each rider follows the next three, so the last one follows nobody. */
export const DEMO_RIDERS: DemoRider[] = RIDER_LETTERS.map((letter, index) => ({
  email: getDemoEmail(letter),
  displayName: `Demo ${letter}`,
  followedEmails: RIDER_LETTERS.slice(index + 1, index + 1 + FOLLOW_COUNT).map(getDemoEmail),
}));

function createDemoRun(hill: DemoHill, hillIndex: number, runIndex: number): DemoRun {
  const seed = 1000 * (hillIndex + 1) + runIndex;
  const random = createRandom(seed);
  const sport = hill.sports[runIndex % hill.sports.length];
  const utcOffsetHours = Math.round(hill.course.start.lng / LNG_DEGREES_PER_HOUR);
  const localHour = random.sampleUniform(8, 17);
  const epochDay = Math.floor(Date.now() / DAY_MS) - Math.ceil(random.sampleUniform(1, MAX_AGE_DAYS));
  const points = simulateTrackPoints(hill.course, {
    seed,
    startTimestampMs: Math.round(epochDay * DAY_MS + (localHour - utcOffsetHours) * HOUR_MS),
    pace: PACE_BY_SPORT[sport] * random.sampleUniform(0.88, 1.08),
    gpsErrorM: 1.5,
  });
  return {
    ownerEmail: DEMO_RIDERS[(hillIndex + runIndex) % DEMO_RIDERS.length].email,
    clientRunId: randomUUID(),
    name: localHour < 12 ? 'Morning run' : 'Afternoon run',
    sport,
    spotName: hill.spotName,
    utcOffsetMinutes: utcOffsetHours * 60,
    trackJson: JSON.stringify({ version: 1, points }),
  };
}

/** The input of seed_demo_data.py. */
export function createDemoData(): { riders: DemoRider[]; runs: DemoRun[] } {
  const runs = createDemoHills().flatMap((hill, hillIndex) =>
    Array.from({ length: hill.runCount }, (_, index) => createDemoRun(hill, hillIndex, index)),
  );
  return { riders: DEMO_RIDERS, runs };
}
