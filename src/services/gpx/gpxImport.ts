import type { Repositories } from '../../database/repositories';
import { findGpxRuns, type GpxRuns } from '../../domain/gpx/findGpxRuns';
import { GpxError } from '../../domain/gpx/gpxError';
import { BYTES_PER_MB, MAX_GPX_SIZE_BYTES, type GpxRun } from '../../domain/gpx/gpxRun';
import type { Run, RunSummary, Sport } from '../../domain/run';
import { computeRunSummary } from '../../domain/runSummary';
import { createThumbnail } from '../../domain/thumbnail';
import { getDefaultRunName } from '../defaultRunName';
import type { PickedFile } from '../platformServices';
import { createProgressReporter, type ProgressOptions } from './progressReporter';

interface ImportDependencies {
  repositories: Repositories;
  createUuid(): string;
}

/** A run that was found in a file and is not stored yet. */
export interface ImportCandidate
  extends GpxRun, RunSummary, Pick<Run, 'id' | 'startedAt' | 'thumbnail'> {
  name: string;
  isDuplicate: boolean;
}

export interface ImportPreview extends Omit<GpxRuns, 'runs'> {
  candidates: ImportCandidate[];
}

/**
 * A rider is on one run at a time. Comparing times, unlike ids or points, also recognises a ride
 * that both this phone and a watch recorded.
 */
function overlapsStoredRun({ runs }: Repositories, { points }: GpxRun): boolean {
  return runs.findOverlappingRuns(points[0].t, points[points.length - 1].t).length > 0;
}

function createCandidate(dependencies: ImportDependencies, run: GpxRun): ImportCandidate {
  const startTimestampMs = run.points[0].t;
  const localHour = new Date(startTimestampMs + run.utcOffsetMinutes * 60_000).getUTCHours();
  return {
    ...run,
    ...computeRunSummary(run.points),
    id: dependencies.createUuid(),
    name: run.name ?? getDefaultRunName(localHour),
    startedAt: new Date(startTimestampMs).toISOString(),
    thumbnail: createThumbnail(run.points),
    isDuplicate: overlapsStoredRun(dependencies.repositories, run),
  };
}

async function readFileText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_GPX_SIZE_BYTES) {
    const sizeMb = Math.ceil((10 * file.sizeBytes) / BYTES_PER_MB) / 10;
    throw new GpxError({ code: 'tooLarge', sizeMb, limitMb: MAX_GPX_SIZE_BYTES / BYTES_PER_MB });
  }
  try {
    return await file.readText();
  } catch {
    throw new GpxError({ code: 'unreadable' });
  }
}

/** Stores nothing. Resolves with null once `options.signal` aborts; rejects with `GpxError`. */
export async function previewImport(
  dependencies: ImportDependencies,
  file: PickedFile,
  options: ProgressOptions = {},
): Promise<ImportPreview | null> {
  const task = findGpxRuns(await readFileText(file));
  const reportProgress = createProgressReporter(options);

  let step = task.next();
  while (!step.done) {
    await reportProgress(step.value);
    if (options.signal?.aborted) return null;
    step = task.next();
  }

  const { runs, method, suggestedSport } = step.value;
  const candidates = runs.map((run) => createCandidate(dependencies, run));
  return { method, suggestedSport, candidates };
}

/**
 * Stores the candidates that overlap no stored run, in one transaction, and returns their count.
 * `defaultSport` applies to those without a sport.
 */
export function saveCandidates(
  repositories: Repositories,
  candidates: readonly ImportCandidate[],
  defaultSport: Sport,
): number {
  return repositories.runInTransaction(() => {
    let savedCount = 0;
    for (const candidate of candidates) {
      // Checked again: a recording can end after the preview, and a file can hold a run twice.
      if (overlapsStoredRun(repositories, candidate)) continue;
      repositories.saveRuns([{ ...candidate, sport: candidate.sport ?? defaultSport }]);
      savedCount += 1;
    }
    return savedCount;
  });
}
