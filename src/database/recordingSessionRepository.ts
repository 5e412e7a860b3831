import type { SqlDatabase } from './sqlDatabase';
import type { RecordingSession } from '../domain/recorder/session';

/** The session without its track, which grows and is stored in `recording_points`. */
export interface RecordingSessionRepository {
  readSession(): RecordingSession | null;
  writeSession(session: RecordingSession): void;
}

export function createRecordingSessionRepository(
  database: SqlDatabase,
): RecordingSessionRepository {
  return {
    readSession() {
      const row = database.getFirstSync<{ sessionJson: string }>(
        'SELECT session_json AS sessionJson FROM recording_session',
        [],
      );
      return row && JSON.parse(row.sessionJson);
    },

    writeSession(session) {
      database.runSync('REPLACE INTO recording_session (id, session_json) VALUES (1, ?)', [
        JSON.stringify({ ...session, recorder: { ...session.recorder, track: null } }),
      ]);
    },
  };
}
