import type { RecordingMode, Sport, TrackPoint } from '../run';
import { DEFAULT_SETTINGS } from '../settings';
import { reduceRecorder } from './reducer';
import { IDLE_STATE, type RecorderEvent, type RecorderState } from './state';

type OutcomeDetails =
  | { type: 'runSaved'; runId: string }
  | { type: 'tooShort' }
  | { type: 'noDescent' }
  | { type: 'waitingTimedOut' }
  | { type: 'dayEnded'; runIds: string[] };

/** A result that is kept until a screen acknowledges it, since it can occur in the background. */
export type RecordingOutcome = OutcomeDetails & { id: number };

/** The recorder with what the app keeps around it. All of it survives a process restart. */
export interface RecordingSession {
  recorder: RecorderState;
  sport: Sport;
  lastFixReceivedAtMs: number | null;
  /** The runs saved since "Ride all day" was armed. */
  dayRunIds: string[];
  outcomes: RecordingOutcome[];
  nextOutcomeId: number;
}

export interface FinishedRun {
  id: string;
  mode: RecordingMode;
  sport: Sport;
  points: TrackPoint[];
}

export const INITIAL_SESSION: RecordingSession = {
  recorder: IDLE_STATE,
  sport: DEFAULT_SETTINGS.sport,
  lastFixReceivedAtMs: null,
  dayRunIds: [],
  outcomes: [],
  nextOutcomeId: 1,
};

/** An unseen "too short" from a false start would read as being about what came after it. */
function removeTooShortOutcomes(outcomes: RecordingOutcome[]): RecordingOutcome[] {
  return outcomes.filter((outcome) => outcome.type !== 'tooShort');
}

function addOutcome(session: RecordingSession, details: OutcomeDetails): RecordingSession {
  const id = session.nextOutcomeId;
  const outcomes = [...removeTooShortOutcomes(session.outcomes), { ...details, id }];
  return { ...session, outcomes, nextOutcomeId: id + 1 };
}

function addDayRun(session: RecordingSession, runId: string): RecordingSession {
  const outcomes = removeTooShortOutcomes(session.outcomes);
  return { ...session, outcomes, dayRunIds: [...session.dayRunIds, runId] };
}

function endDay(session: RecordingSession, isCancelled: boolean): RecordingSession {
  const runIds = session.dayRunIds;
  if (isCancelled && runIds.length === 0) return session;
  return addOutcome({ ...session, dayRunIds: [] }, { type: 'dayEnded', runIds });
}

/** Applies `event` to the recorder, and gives each finished run an id. */
export function reduceSession(
  previous: RecordingSession,
  event: RecorderEvent,
  createRunId: () => string,
): { session: RecordingSession; finishedRuns: FinishedRun[] } {
  const { state, outcomes } = reduceRecorder(previous.recorder, event);
  let session = { ...previous, recorder: state };
  const finishedRuns: FinishedRun[] = [];
  if (previous.recorder.status === 'idle') return { session, finishedRuns };

  const { mode, autoRearm } = previous.recorder.config;
  for (const outcome of outcomes) {
    if (outcome.type === 'runFinished') {
      const runId = createRunId();
      finishedRuns.push({ id: runId, mode, sport: session.sport, points: outcome.points });
      session = autoRearm
        ? addDayRun(session, runId)
        : addOutcome(session, { type: 'runSaved', runId });
    } else if (outcome.type === 'dayEnded') {
      session = endDay(session, event.type === 'cancel');
    } else {
      session = addOutcome(session, outcome);
    }
  }
  return { session, finishedRuns };
}
