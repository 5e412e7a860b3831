import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../../dev/testing/interactions';
import {
  createSocialApp,
  getLeaderboardRows,
  pullToRefresh,
  renderSpot,
  type SocialApp,
} from '../../../../dev/testing/socialApp';
import { buildSteadyTrack } from '../../../../dev/testing/steadyTrack';

function addCourse({ server }: SocialApp, lengthKm: number, riderUids: string[]) {
  const points = buildSteadyTrack(36, { durationS: 100 * lengthKm });
  return server.addCourse(
    riderUids.map((uid, index) => ({
      remoteId: server.addRun(uid, { points }).run.remoteId,
      timeS: 90 * lengthKm + 4.3 * index,
    })),
  );
}

async function createAppWithPopularCourse() {
  const app = await createSocialApp();
  addCourse(app, 1, [app.uids.friend, app.uids.stranger]);
  return app;
}

async function renderFastestTime(app: SocialApp) {
  await renderSpot(app);
  await pressControl('radio', 'Fastest time');
}

it('opens on the most ridden course for a rider without a run at the spot', async () => {
  const app = await createAppWithPopularCourse();
  addCourse(app, 2, [app.uids.friend]);

  await renderFastestTime(app);

  expect(screen.getByRole('radio', { name: '1.0 km course' })).toBeChecked();
});

it('opens on the course of the latest own run', async () => {
  const app = await createAppWithPopularCourse();
  addCourse(app, 2, [app.uids.me]);

  await renderFastestTime(app);

  expect(screen.getByRole('radio', { name: '2.0 km course' })).toBeChecked();
});

it('opens on All runs while the latest own run has no course', async () => {
  const app = await createAppWithPopularCourse();
  app.server.addRun(app.uids.me);

  await renderFastestTime(app);

  expect(screen.getByRole('radio', { name: 'All runs' })).toBeChecked();
});

it('ranks the runs of the chosen course by course time', async () => {
  const app = await createAppWithPopularCourse();
  addCourse(app, 2, [app.uids.me]);
  await renderFastestTime(app);

  await pressControl('radio', '1.0 km course');

  await waitFor(() =>
    expect(getLeaderboardRows()).toEqual([
      'Rank 1, Friend, 1:30.0, Record',
      'Rank 2, Stranger, 1:34.3, +4.3 s',
    ]),
  );
});

it('ranks the runs of every course under All runs', async () => {
  const app = await createAppWithPopularCourse();
  addCourse(app, 2, [app.uids.friend]);
  await renderFastestTime(app);

  await pressControl('radio', 'All runs');

  await waitFor(() => expect(getLeaderboardRows()).toHaveLength(3));
});

it('returns to the default course when the chosen one no longer exists', async () => {
  const app = await createAppWithPopularCourse();
  const courseId = addCourse(app, 2, [app.uids.friend]);
  await renderFastestTime(app);
  await pressControl('radio', '2.0 km course');

  app.server.state.courses.delete(courseId);
  await pullToRefresh();

  await waitFor(() => expect(screen.getByRole('radio', { name: '1.0 km course' })).toBeChecked());
});
