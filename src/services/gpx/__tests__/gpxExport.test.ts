import { randomUUID } from 'node:crypto';

import { createSqliteDatabase } from '../../../../dev/fakes/sqlite';
import { createMountainCourse } from '../../../../dev/simulator/mountainCourse';
import { simulateTrackPoints } from '../../../../dev/simulator/ride';
import { createPickedFile } from '../../../../dev/testing/gpxSamples';
import { createRepositories, type Repositories } from '../../../database/repositories';
import { exportAllRuns, exportRun } from '../gpxExport';
import { previewImport, saveCandidates } from '../gpxImport';

const textsByFileName = new Map<string, string>();
const files = {
  async writeTemporaryFile(fileName: string, text: string) {
    textsByFileName.set(fileName, text);
    return fileName;
  },
};

let repositories: Repositories;

beforeEach(async () => {
  textsByFileName.clear();
  repositories = createRepositories(await createSqliteDatabase());
});

function storeRun(name: string, dayOfMonth = 13) {
  const id = randomUUID();
  const points = simulateTrackPoints(createMountainCourse({}), {
    startTimestampMs: Date.UTC(2026, 5, dayOfMonth, 7),
  }).map((point, index) => ({ ...point, segment: index < 50 ? 1 : 2 }));
  repositories.saveRuns([
    { id, name, mode: 'manual', sport: 'ski', utcOffsetMinutes: 120, spotName: 'Bormio', points },
  ]);
  return repositories.runs.getRun(id)!;
}

async function importOnNewPhone(fileName: string) {
  const target = createRepositories(await createSqliteDatabase());
  const file = createPickedFile(textsByFileName.get(fileName)!);
  const preview = await previewImport({ repositories: target, createUuid: randomUUID }, file);
  saveCandidates(target, preview!.candidates, 'other');
  return target.runs.listRuns({ offset: 0, limit: 10 }).runs;
}

describe('exportRun', () => {
  it('writes a file that restores the run with its name, sport and totals', async () => {
    const run = storeRun('<Steep> & fast 🏂');

    const fileName = await exportRun({ repositories, files }, run);

    expect(await importOnNewPhone(fileName)).toEqual([{ ...run, id: expect.any(String) }]);
  });

  it.each([
    ['Col d’Izoard', '2026-06-13-col-d-izoard.gpx'],
    ['../Höhe/2', '2026-06-13-höhe-2.gpx'],
    ['🏂', '2026-06-13-run.gpx'],
  ])('exports the run "%s" as %s', async (name, expectedFileName) => {
    expect(await exportRun({ repositories, files }, storeRun(name))).toBe(expectedFileName);
  });
});

describe('exportAllRuns', () => {
  it('writes every run to one file while they fit', async () => {
    storeRun('First', 13);
    storeRun('Second', 14);

    const fileNames = await exportAllRuns({ repositories, files });

    expect(fileNames).toEqual(['dropline-runs.gpx']);
    expect(await importOnNewPhone('dropline-runs.gpx')).toMatchObject([
      { name: 'Second' },
      { name: 'First' },
    ]);
  });

  it('writes no file without runs', async () => {
    expect(await exportAllRuns({ repositories, files })).toEqual([]);
  });

  it('writes no file after the signal aborts', async () => {
    storeRun('First');
    const controller = new AbortController();
    controller.abort();

    await exportAllRuns({ repositories, files }, { signal: controller.signal });

    expect(textsByFileName.size).toBe(0);
  });
});
