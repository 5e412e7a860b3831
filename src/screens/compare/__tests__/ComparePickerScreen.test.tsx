import { screen } from '@testing-library/react-native';

import { openRunDetail, pressButton, pressControl } from '../../../../dev/testing/interactions';
import { buildNewRun } from '../../../../dev/testing/newRuns';
import { createTestApp, renderApp, type TestApp } from '../../../../dev/testing/renderApp';

const OTHER_HILL = { lat: 46.48, lng: 10.39 };
const baseRun = buildNewRun('Base run', { phases: [{ speedKmh: 36, durationS: 50 }] });
const fasterPoints = buildNewRun('faster', { phases: [{ speedKmh: 45, durationS: 40 }] }).points;
const otherHillPoints = buildNewRun('other hill', { start: OTHER_HILL }).points;

async function createAppWithBaseRun(signedInAs?: string) {
  const app = await createTestApp({ signedInAs });
  app.services.repositories.saveRuns([baseRun]);
  return app;
}

async function openPicker({ services }: TestApp, source: 'My runs' | 'Friends' | 'Spot') {
  await renderApp(services);
  await openRunDetail('Base run');
  await pressButton('Compare');
  await pressControl('radio', source);
}

async function findTexts(pattern: RegExp) {
  return (await screen.findAllByText(pattern)).map((element) => element.props.children);
}

describe('My runs', () => {
  it('lists a run on the same hill before a newer one elsewhere', async () => {
    const app = await createAppWithBaseRun();
    app.services.repositories.saveRuns([
      buildNewRun('Newer run', { start: OTHER_HILL, startedAt: '2026-06-12T10:00Z' }),
      buildNewRun('Older run', { startedAt: '2026-05-01T10:00Z' }),
    ]);

    await openPicker(app, 'My runs');

    expect(await findTexts(/ hills?$|er run$/)).toEqual([
      'Same hill',
      'Older run',
      'Other hills',
      'Newer run',
    ]);
  });

  it('is empty when the base is the only run', async () => {
    await openPicker(await createAppWithBaseRun(), 'My runs');

    expect(await screen.findByText('No other runs yet')).toBeOnTheScreen();
  });
});

describe.each([
  ['Friends', 'No runs from friends yet'],
  ['Spot', 'No other public runs here yet'],
] as const)('%s', (source, emptyTitle) => {
  async function createAppWithPublicRun() {
    const app = await createAppWithBaseRun('Demo A');
    const uid = app.server.addRider('Demo B');
    await app.services.api.followRider(uid);
    return { ...app, publicRun: app.server.addRun(uid, { points: fasterPoints }).run };
  }

  it('offers sign-in to a signed-out rider', async () => {
    await openPicker(await createAppWithBaseRun(), source);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('is empty without public runs', async () => {
    await openPicker(await createAppWithBaseRun('Demo A'), source);

    expect(await screen.findByText(emptyTitle)).toBeOnTheScreen();
  });

  it('compares with a public run', async () => {
    await openPicker(await createAppWithPublicRun(), source);

    await pressButton(/^Demo B/);
    await pressButton('Swap runs');

    expect(screen.getByText('Demo B was 10.0 s faster')).toBeOnTheScreen();
  });

  it('loads on Retry after the server was unreachable', async () => {
    const app = await createAppWithPublicRun();
    app.server.setFailure('unreachable');
    await openPicker(app, source);
    await screen.findByRole('button', { name: 'Retry' });

    app.server.setFailure(null);
    await pressButton('Retry');

    expect(await screen.findByText('Demo B')).toBeOnTheScreen();
  });

  it('omits the upload of the base run', async () => {
    const app = await createAppWithPublicRun();
    app.services.repositories.runs.markUploaded(baseRun.id, app.publicRun);

    await openPicker(app, source);

    expect(await screen.findByText(emptyTitle)).toBeOnTheScreen();
  });
});

describe('a spot with two courses', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await createAppWithBaseRun('Demo A');
    for (const [name, points] of Object.entries({
      'Demo C': otherHillPoints,
      'Demo B': fasterPoints,
    })) {
      const { run } = app.server.addRun(app.server.addRider(name), { points });
      app.server.addCourse([{ remoteId: run.remoteId, timeS: run.movingTimeS }]);
    }
    await openPicker(app, 'Spot');
  });

  it('opens on the course of the base run', async () => {
    expect(await findTexts(/^Demo [BC]$/)).toEqual(['Demo B']);
  });

  it('lists the other course without the filter', async () => {
    await pressControl('checkbox', 'Same course');

    expect(await screen.findByText('Demo C')).toBeOnTheScreen();
  });

  it('compares on Retry after the track failed to load', async () => {
    app.server.setFailure('timeout', ['getTrack']);
    await pressButton(/^Demo B/);
    await screen.findByRole('button', { name: 'Retry' });

    app.server.setFailure(null);
    await pressButton('Retry');

    expect(await screen.findByText('You were 10.0 s slower')).toBeOnTheScreen();
  });
});
