import type { FakeServer } from '../fakeApi';
import { createDemoHills } from '../server/demoHills';
import { simulateTrackPoints } from '../simulator/ride';

const DEMO_RIDER_NAMES = ['Demo A', 'Demo B', 'Demo C'];

/** Gives each demo rider one run on every demo hill. */
export function seedFakeServer(server: FakeServer): void {
  const uids = DEMO_RIDER_NAMES.map(server.addRider);
  for (const { spotName, course, sports } of createDemoHills()) {
    const times = uids.map((uid, index) => {
      const points = simulateTrackPoints(course, { seed: index + 1, gpsErrorM: 1.5 });
      const { run } = server.addRun(uid, { spotName, sport: sports[0], points });
      return { remoteId: run.remoteId, timeS: run.movingTimeS };
    });
    server.addCourse(times);
  }
}
