import { screen, waitFor, within } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../dev/testing/interactions';
import { createSocialApp, getLeaderboardRows, renderSpot } from '../../../../dev/testing/socialApp';
import { buildSteadyTrack } from '../../../../dev/testing/steadyTrack';

async function createAppWithRuns() {
  const app = await createSocialApp();
  const { server, uids } = app;
  server.addRun(uids.stranger, { points: buildSteadyTrack(54, { durationS: 40 }) });
  server.addRun(uids.stranger, { points: buildSteadyTrack(45, { durationS: 34 }), sport: 'ski' });
  server.addRun(uids.friend, { points: buildSteadyTrack(36, { durationS: 30 }) });
  return app;
}

async function expectRows(expectedRows: string[]) {
  await waitFor(() => expect(getLeaderboardRows()).toEqual(expectedRows));
}

it('ranks by top speed, with the gap to the record', async () => {
  await renderSpot(await createAppWithRuns());

  await expectRows([
    'Rank 1, Stranger, 54.0 km/h, Record',
    'Rank 2, Stranger, 45.0 km/h, −9.0',
    'Rank 3, Friend, 36.0 km/h, −18.0',
  ]);
});

it('ranks by time under Fastest time', async () => {
  await renderSpot(await createAppWithRuns());

  await pressControl('radio', 'Fastest time');

  await expectRows([
    'Rank 1, Friend, 0:30.0, Record',
    'Rank 2, Stranger, 0:34.0, +4.0 s',
    'Rank 3, Stranger, 0:40.0, +10.0 s',
  ]);
});

it('shows speeds and gaps in standard units', async () => {
  const app = await createAppWithRuns();
  app.services.settingsStore.getState().updateSettings({ units: 'imperial' });

  await renderSpot(app);

  await waitFor(() => expect(getLeaderboardRows()).toContain('Rank 3, Friend, 22.4 mph, −11.2'));
});

it('filters by sport', async () => {
  await renderSpot(await createAppWithRuns());

  await pressButton('All sports');
  await pressControl('radio', 'Ski');

  await expectRows(['Rank 1, Stranger, 45.0 km/h, Record']);
});

it('filters by followed riders', async () => {
  await renderSpot(await createAppWithRuns());

  await pressControl('checkbox', 'Friends');

  await expectRows(['Rank 1, Friend, 36.0 km/h, Record']);
});

it('keeps the best run of each rider', async () => {
  await renderSpot(await createAppWithRuns());

  await pressControl('checkbox', 'Best per rider');

  await expectRows(['Rank 1, Stranger, 54.0 km/h, Record', 'Rank 2, Friend, 36.0 km/h, −18.0']);
});

it('offers to clear filters that match no run', async () => {
  await renderSpot(await createAppWithRuns());
  await pressButton('All sports');
  await pressControl('radio', 'Snowboard');

  await pressButton('Clear filters');

  await waitFor(() => expect(getLeaderboardRows()).toHaveLength(3));
});

it('shows the ride-safely note', async () => {
  await renderSpot(await createAppWithRuns());

  expect(await screen.findByText(/^Ride within your limits/)).toBeOnTheScreen();
});

it('pins the own entry when it is not on a loaded page', async () => {
  const app = await createSocialApp();
  for (let index = 0; index < 60; index += 1) app.server.addRun(app.uids.stranger);
  app.server.addRun(app.uids.me, { points: buildSteadyTrack(20) });

  await renderSpot(app);

  const pinnedEntry = within(await screen.findByLabelText('Your best'));
  expect(pinnedEntry.getByRole('button', { name: /^Rank 61 · You/ })).toBeOnTheScreen();
});

it('does not pin an own entry that is in view', async () => {
  const app = await createSocialApp();
  app.server.addRun(app.uids.me);

  await renderSpot(app);

  await expectRows(['Rank 1, You, 36.0 km/h, Record']);
});

it('shows the not-found state when the last run of the spot is removed', async () => {
  const app = await createSocialApp();
  const { run } = app.server.addRun(app.uids.friend);
  await renderSpot(app);

  await app.server.createApiFor(app.uids.friend).deleteRun(run.remoteId);

  expect(await screen.findByText('This spot is gone')).toBeOnTheScreen();
});
