/**
 * The script at index N takes the schema from version N to N + 1. A released script never changes:
 * append a new one, also for a change to the JSON in `recording_session`.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE runs (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    mode TEXT NOT NULL,
    sport TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    distance_m REAL NOT NULL,
    moving_time_s REAL NOT NULL,
    max_speed_mps REAL NOT NULL,
    avg_speed_mps REAL NOT NULL,
    vertical_drop_m REAL,
    min_lat REAL NOT NULL,
    max_lat REAL NOT NULL,
    min_lng REAL NOT NULL,
    max_lng REAL NOT NULL,
    spot_name TEXT,
    is_spot_name_typed INTEGER NOT NULL,
    country_code TEXT,
    remote_id TEXT,
    owner_uid TEXT,
    thumbnail_json TEXT NOT NULL
  );
  CREATE INDEX runs_by_day ON runs (local_date, started_at_ms);
  CREATE INDEX runs_by_top_speed ON runs (sport, max_speed_mps DESC, started_at_ms);
  -- Covering indexes: queries over every run skip the table, whose rows hold thumbnails.
  CREATE INDEX runs_totals ON runs (
    started_at_ms, ended_at_ms, distance_m, moving_time_s, max_speed_mps, avg_speed_mps,
    vertical_drop_m, id
  );
  CREATE INDEX runs_bounds ON runs (min_lat, max_lat, min_lng, max_lng, started_at_ms, id);
  CREATE INDEX runs_without_city ON runs (started_at_ms)
    WHERE spot_name IS NULL OR country_code IS NULL;

  CREATE TABLE track_points (
    run_id TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    speed_mps REAL,
    accuracy_m REAL,
    altitude_m REAL,
    segment INTEGER NOT NULL,
    PRIMARY KEY (run_id, t)
  ) WITHOUT ROWID;

  CREATE TABLE pins (
    run_id TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
    pin_index INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    cum_distance_m REAL NOT NULL,
    elapsed_s REAL NOT NULL,
    max_speed_so_far_mps REAL NOT NULL,
    avg_speed_so_far_mps REAL NOT NULL,
    PRIMARY KEY (run_id, pin_index)
  ) WITHOUT ROWID;

  CREATE TABLE settings (
    key TEXT PRIMARY KEY NOT NULL,
    value_json TEXT NOT NULL
  );

  CREATE TABLE upload_queue (
    run_id TEXT PRIMARY KEY NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
    owner_uid TEXT NOT NULL,
    queued_at_ms INTEGER NOT NULL,
    failure_code TEXT,
    failure_message TEXT
  );

  CREATE TABLE upload_cancellations (
    run_id TEXT NOT NULL,
    owner_uid TEXT NOT NULL,
    PRIMARY KEY (run_id, owner_uid)
  );

  CREATE TABLE recording_session (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    session_json TEXT NOT NULL
  );

  CREATE TABLE recording_points (
    t INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    speed_mps REAL,
    accuracy_m REAL,
    altitude_m REAL,
    segment INTEGER NOT NULL
  );
  `,
];
