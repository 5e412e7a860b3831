import { randomUUID } from 'node:crypto';

import { createSqliteDatabase } from '../../../../dev/fakes/sqlite';
import {
  buildLiftServedDay,
  createPickedFile,
  formatSampleGpx,
  formatSampleTrack,
} from '../../../../dev/testing/gpxSamples';
import { createRepositories, type Repositories } from '../../../database/repositories';
import { replayFixes } from '../../../domain/recorder/replay';
import { previewImport, saveCandidates } from '../gpxImport';
import type { ProgressOptions } from '../progressReporter';

const DAY_FILE = createPickedFile(formatSampleGpx(formatSampleTrack(buildLiftServedDay(3))));

let repositories: Repositories;

beforeEach(async () => {
  repositories = createRepositories(await createSqliteDatabase());
});

const previewFile = (file = DAY_FILE, options?: ProgressOptions) =>
  previewImport({ repositories, createUuid: randomUUID }, file, options);
const findCandidates = async () => (await previewFile())!.candidates;
const countRuns = () => repositories.runs.getStats().runCount;

describe('previewImport', () => {
  it('describes each descent', async () => {
    expect(await findCandidates()).toMatchObject(
      Array(3).fill({ maxSpeedMps: 10, verticalDropM: 200, isDuplicate: false }),
    );
  });

  it('stores nothing', async () => {
    await previewFile();

    expect(countRuns()).toBe(0);
  });

  it('names an unnamed run after its local time of day', async () => {
    const text = (await DAY_FILE.readText()).replace(/T07(\S+?)Z/g, 'T19$1+09:00');

    const preview = await previewFile(createPickedFile(text));

    expect(preview?.candidates[0].name).toBe('Evening run');
  });

  it('marks a descent that the phone recorded itself as a duplicate', async () => {
    const phoneFixes = buildLiftServedDay(1).map((fix) => ({ ...fix, t: fix.t + 2300 }));
    const [points] = replayFixes(phoneFixes, { mode: 'auto', autoRearm: false });
    repositories.saveRuns([
      { id: 'own', name: 'Own', mode: 'auto', sport: 'ski', utcOffsetMinutes: 0, points },
    ]);

    const candidates = await findCandidates();

    expect(candidates.map((candidate) => candidate.isDuplicate)).toEqual([true, false, false]);
  });

  it('rejects an oversized file without reading it', async () => {
    const file = { name: 'season.gpx', sizeBytes: 25_000_001, readText: jest.fn() };

    await expect(previewFile(file)).rejects.toThrow('25.1 MB exceeds the limit of 25 MB');
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('rejects a file that cannot be read', async () => {
    const file = { ...DAY_FILE, readText: () => Promise.reject(new Error('No such file')) };

    await expect(previewFile(file)).rejects.toMatchObject({ problem: { code: 'unreadable' } });
  });

  it('stops at the next step after the signal aborts', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const preview = await previewFile(DAY_FILE, { onProgress, signal: controller.signal });

    expect(preview).toBeNull();
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

describe('saveCandidates', () => {
  it('stores a detected run under the default sport', async () => {
    const [candidate] = await findCandidates();

    saveCandidates(repositories, [candidate], 'snowboard');

    expect(repositories.runs.getRun(candidate.id)).toMatchObject({
      sport: 'snowboard',
      distanceM: candidate.distanceM,
    });
  });

  it('adds nothing when a file is imported twice', async () => {
    saveCandidates(repositories, await findCandidates(), 'ski');

    const savedCount = saveCandidates(repositories, await findCandidates(), 'ski');

    expect(savedCount).toBe(0);
    expect(countRuns()).toBe(3);
  });

  it('stores no run when the last one fails', async () => {
    const [first, second] = await findCandidates();
    const candidates = [first, { ...second, id: first.id }];

    expect(() => saveCandidates(repositories, candidates, 'ski')).toThrow('UNIQUE');
    expect(countRuns()).toBe(0);
  });
});
