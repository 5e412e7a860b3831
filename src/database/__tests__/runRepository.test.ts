import { buildNewRun, createRepositoriesWithRuns } from '../../../dev/testing/newRuns';
import { descendBy } from '../../../dev/testing/trackPhases';
import { computePins } from '../../domain/pins';

const QUEUE_UPLOAD =
  "INSERT INTO upload_queue (run_id, owner_uid, queued_at_ms) VALUES ('a', 'u', 0)";

describe('saveRuns', () => {
  it('derives the times, totals and thumbnail from the points', async () => {
    const { runs } = await createRepositoriesWithRuns(
      buildNewRun('a', { start: { lat: 46, lng: 7 }, phases: [descendBy(60)] }),
    );

    expect(runs.getRun('a')).toMatchObject({
      startedAt: '2026-06-13T10:00:00.000Z',
      endedAt: '2026-06-13T10:01:00.000Z',
      distanceM: expect.closeTo(600),
      movingTimeS: 60,
      maxSpeedMps: 10,
      verticalDropM: 60,
      thumbnail: [
        { lat: 46, lng: 7 },
        { lat: 46.0054, lng: 7 },
      ],
    });
  });

  it('stores every point and pin', async () => {
    const run = buildNewRun('a', { phases: [descendBy(250)] });

    const { trackPoints, pins } = await createRepositoriesWithRuns(run);

    expect(trackPoints.getPoints('a')).toEqual(run.points);
    expect(pins.getPins('a')).toEqual(computePins(run.points));
  });

  it('stores none of the runs when one fails', async () => {
    const { runs, saveRuns } = await createRepositoriesWithRuns();

    expect(() => saveRuns([buildNewRun('a'), buildNewRun('b', { points: [] })])).toThrow(
      'Run b has no points',
    );

    expect(runs.getRun('a')).toBeNull();
  });

  it('dates a run in the time zone where it was ridden', async () => {
    const { runs } = await createRepositoriesWithRuns(
      buildNewRun('a', { startedAt: '2026-06-13T02:00Z', utcOffsetMinutes: -420 }),
    );

    expect(runs.getRun('a')?.localDate).toBe('2026-06-12');
  });
});

describe('editing', () => {
  it('stores a name with SQL syntax and emoji as text', async () => {
    const { runs } = await createRepositoriesWithRuns(buildNewRun('a'));

    runs.renameRun('a', "'); DROP TABLE runs; -- 🛹");

    expect(runs.getRun('a')?.name).toBe("'); DROP TABLE runs; -- 🛹");
  });

  it('stores a looked-up spot', async () => {
    const { runs } = await createRepositoriesWithRuns(buildNewRun('a'));

    runs.setLookedUpSpot('a', { spotName: 'Bormio', countryCode: 'IT' });

    expect(runs.getRun('a')).toMatchObject({ spotName: 'Bormio', isSpotNameTyped: false });
  });

  it('keeps a typed spot name when the lookup arrives later', async () => {
    const { runs } = await createRepositoriesWithRuns(buildNewRun('a'));
    runs.setTypedSpotName('a', 'Stelvio');

    runs.setLookedUpSpot('a', { spotName: 'Bormio', countryCode: 'IT' });

    expect(runs.getRun('a')).toMatchObject({ spotName: 'Stelvio', countryCode: 'IT' });
  });

  it.each(['track_points', 'pins', 'upload_queue'])('deletes a run from %s too', async (table) => {
    const { database, runs } = await createRepositoriesWithRuns(buildNewRun('a'));
    database.execSync(QUEUE_UPLOAD);

    runs.deleteRun('a');

    expect(database.getAllSync(`SELECT * FROM ${table}`, [])).toEqual([]);
  });
});

describe('upload state', () => {
  it('derives pendingUpload from the queue', async () => {
    const { database, runs } = await createRepositoriesWithRuns(buildNewRun('a'), buildNewRun('b'));

    database.execSync(QUEUE_UPLOAD);

    expect(runs.getRunsByIds(['a', 'b']).map((run) => run.pendingUpload)).toEqual([true, false]);
  });

  it.each([
    ['markNotUploaded', 'a'],
    ['markNotUploadedByRemoteId', 'remote-a'],
    ['markNotUploadedByOwner', 'owner-a'],
  ] as const)('%s clears only the matching run', async (method, key) => {
    const { runs } = await createRepositoriesWithRuns(buildNewRun('a'), buildNewRun('b'));
    runs.markUploaded('a', { remoteId: 'remote-a', ownerUid: 'owner-a' });
    runs.markUploaded('b', { remoteId: 'remote-b', ownerUid: 'owner-b' });

    runs[method](key);

    expect(runs.getRunsByIds(['a', 'b'])).toMatchObject([
      { uploaded: false, remoteId: null, ownerUid: null },
      { uploaded: true, remoteId: 'remote-b', ownerUid: 'owner-b' },
    ]);
  });
});
