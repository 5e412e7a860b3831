import dayjs from 'dayjs';

import type { CrashReporter } from './platformServices';
import type { Repositories } from '../database/repositories';
import type { NewRun } from '../database/runTypes';
import {
  INITIAL_SESSION,
  type FinishedRun,
  type RecordingSession,
} from '../domain/recorder/session';
import { appendPoints, diffTracks } from '../domain/recorder/track';

export interface RecordingStorageDependencies {
  repositories: Repositories;
  crashReporter: CrashReporter;
  getDefaultRunName(localHour: number): string;
}

interface WriteResult {
  hasWriteFailed: boolean;
  hasUnsavedRuns: boolean;
}

interface RecordingStorage {
  initialSession: RecordingSession;
  /** Writes in one transaction. Whatever a failed write left out goes into the next one. */
  writeSession(session: RecordingSession, finishedRuns: readonly FinishedRun[]): WriteResult;
}

function readSession({ recordingSession, recordingPoints }: Repositories): RecordingSession {
  const session = recordingSession.readSession() ?? INITIAL_SESSION;
  if (session.recorder.status === 'idle') return session;

  const track = appendPoints(null, recordingPoints.getPoints());
  return { ...session, recorder: { ...session.recorder, track } };
}

export function createRecordingStorage(
  dependencies: RecordingStorageDependencies,
): RecordingStorage {
  const { repositories, crashReporter, getDefaultRunName } = dependencies;
  const initialSession = readSession(repositories);
  let storedTrack = initialSession.recorder.track;
  let unsavedRuns: NewRun[] = [];
  let hasWriteFailed = false;

  function createNewRun(run: FinishedRun): NewRun {
    const start = dayjs(run.points[0].t);
    return { ...run, name: getDefaultRunName(start.hour()), utcOffsetMinutes: start.utcOffset() };
  }

  return {
    initialSession,

    writeSession(session, finishedRuns) {
      unsavedRuns.push(...finishedRuns.map(createNewRun));
      try {
        repositories.runInTransaction(() => {
          repositories.recordingSession.writeSession(session);
          repositories.recordingPoints.applyChange(diffTracks(storedTrack, session.recorder.track));
          repositories.saveRuns(unsavedRuns);
        });
        storedTrack = session.recorder.track;
        unsavedRuns = [];
        hasWriteFailed = false;
      } catch (error) {
        // A full disk fails on every fix; one report covers the series.
        if (!hasWriteFailed) crashReporter.reportError(error);
        hasWriteFailed = true;
      }
      return { hasWriteFailed, hasUnsavedRuns: unsavedRuns.length > 0 };
    },
  };
}
