import type { Repositories } from '../../database/repositories';
import type { StoredRun } from '../../database/runTypes';
import { createDocumentSplitter } from '../../domain/gpx/documentSplitter';
import { formatGpxDocument, formatGpxTrack } from '../../domain/gpx/formatGpx';
import { MAX_GPX_SIZE_BYTES } from '../../domain/gpx/gpxRun';
import type { FileAccess } from '../platformServices';
import { createProgressReporter, type ProgressOptions } from './progressReporter';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
/** At 4 bytes a code point, this keeps a file name under the file systems' 255 bytes. */
const MAX_SLUG_LENGTH = 40;

interface ExportDependencies {
  repositories: Repositories;
  files: Pick<FileAccess, 'writeTemporaryFile'>;
}

/** Only the name's letters and digits, so that it cannot form a path. */
function formatFileName({ localDate, name }: StoredRun): string {
  const slug = name.toLowerCase().match(WORD_PATTERN)?.join('-') ?? 'run';
  return `${localDate}-${Array.from(slug).slice(0, MAX_SLUG_LENGTH).join('')}.gpx`;
}

/** Writes one run to a GPX file and returns its URI. */
export async function exportRun(
  { repositories, files }: ExportDependencies,
  run: StoredRun,
): Promise<string> {
  const track = formatGpxTrack({ ...run, points: repositories.trackPoints.getPoints(run.id) });
  return files.writeTemporaryFile(formatFileName(run), formatGpxDocument([track]));
}

/**
 * Writes every run to GPX files within the import limit and returns their URIs. Resolves with null
 * once `options.signal` aborts.
 */
export async function exportAllRuns(
  { repositories, files }: ExportDependencies,
  options: ProgressOptions = {},
): Promise<string[] | null> {
  const { runs } = repositories.runs.listRuns({
    offset: 0,
    limit: repositories.runs.getStats().runCount,
  });
  const splitter = createDocumentSplitter(MAX_GPX_SIZE_BYTES);
  const reportProgress = createProgressReporter(options);
  const uris: string[] = [];

  async function writeDocument(text: string | null): Promise<void> {
    if (text === null) return;
    const suffix = uris.length === 0 ? '' : `-${uris.length + 1}`;
    uris.push(await files.writeTemporaryFile(`dropline-runs${suffix}.gpx`, text));
  }

  for (const [index, run] of runs.entries()) {
    await reportProgress(index / runs.length);
    if (options.signal?.aborted) return null;
    // A run that was deleted during the export has no points.
    const points = repositories.trackPoints.getPoints(run.id);
    if (points.length > 0) await writeDocument(splitter.addRun({ ...run, points }));
  }
  await writeDocument(splitter.finishDocument());
  return uris;
}
