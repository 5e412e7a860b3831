import type { TrackPoint } from '../run';
import { GpxError } from './gpxError';
import { parseNumber, parseTime, type GpxTime } from './gpxValues';
import type { IncrementalTask } from './incrementalTask';
import { readGpxElements, type ElementHandler } from './readGpxElements';

const MAX_REPORTED_VALUE_LENGTH = 40;

/** A `<trk>` or `<rte>` with at least one timed point. */
export interface GpxTrack {
  /** The text of the first element of each name outside the points, such as `name` and `type`. */
  fields: Map<string, string>;
  /** In file order and unfiltered. Each non-empty `<trkseg>` is a segment. */
  points: TrackPoint[];
  /** The zone of the first point's time; 0 for UTC. */
  utcOffsetMinutes: number;
}

interface OpenPoint extends Pick<TrackPoint, 'speedMps' | 'accuracyM' | 'altitudeM'> {
  lat: number | null;
  lng: number | null;
  time: GpxTime | null;
}

function rejectValue(code: 'invalidTime' | 'invalidCoordinate', text: string, line: number): never {
  throw new GpxError({ code, line, value: text.slice(0, MAX_REPORTED_VALUE_LENGTH) });
}

/** Null for a logger's placeholder where it had no position. */
function readCoordinate(text: string | undefined, line: number): number | null {
  if (!text?.trim() || text === 'NaN') return null;
  return parseNumber(text) ?? rejectValue('invalidCoordinate', text, line);
}

function readPointField(point: OpenPoint, name: string, text: string, line: number): void {
  if (text === '') return;
  if (name === 'time') point.time ??= parseTime(text) ?? rejectValue('invalidTime', text, line);
  else if (name === 'ele') point.altitudeM ??= parseNumber(text);
  else if (name === 'speed') point.speedMps ??= parseNumber(text);
  else if (name === 'accuracy') point.accuracyM ??= parseNumber(text);
}

function createTrackCollector(): ElementHandler & { getTracks(): GpxTrack[] } {
  const tracks: GpxTrack[] = [];
  let track: GpxTrack | null = null;
  let point: OpenPoint | null = null;
  let segment = 1;
  let hasWaypoints = false;
  let hasUntimedPoints = false;

  function addPoint(target: GpxTrack, source: OpenPoint): void {
    const { lat, lng, time, speedMps, accuracyM, altitudeM } = source;
    if (time === null) hasUntimedPoints = true;
    if (time === null || lat === null || lng === null) return;
    if (target.points.length === 0) target.utcOffsetMinutes = time.utcOffsetMinutes;
    target.points.push({ t: time.timestampMs, lat, lng, speedMps, accuracyM, altitudeM, segment });
  }

  return {
    openElement(name, attributes, line) {
      if (name === 'trkpt' || name === 'rtept') {
        const lat = readCoordinate(attributes.lat, line);
        const lng = readCoordinate(attributes.lon, line);
        point = { lat, lng, time: null, speedMps: null, accuracyM: null, altitudeM: null };
      } else if (name === 'trk' || name === 'rte') {
        track = { fields: new Map(), points: [], utcOffsetMinutes: 0 };
        segment = 1;
      } else if (name === 'trkseg') {
        segment = (track?.points.at(-1)?.segment ?? 0) + 1;
      } else if (name === 'wpt') {
        hasWaypoints = true;
      } else if (name === 'gps' && point !== null) {
        // Slopes writes its speed as an attribute: <gte:gps speed="12.5"/>.
        point.speedMps ??= parseNumber(attributes.speed);
      }
    },

    closeElement(name, text, line) {
      if (track === null) return;
      if (point !== null && (name === 'trkpt' || name === 'rtept')) {
        addPoint(track, point);
        point = null;
      } else if (point !== null) {
        readPointField(point, name, text, line);
      } else if (name === 'trk' || name === 'rte') {
        if (track.points.length > 0) tracks.push(track);
        track = null;
      } else if (!track.fields.has(name)) {
        track.fields.set(name, text);
      }
    },

    getTracks() {
      if (tracks.length > 0) return tracks;
      if (hasUntimedPoints) throw new GpxError({ code: 'noTimes' });
      throw new GpxError({ code: hasWaypoints ? 'waypointsOnly' : 'noPoints' });
    },
  };
}

/** Reads GPX 1.0 or 1.1. Returns at least one track, or throws `GpxError`. */
export function* parseGpx(text: string): IncrementalTask<GpxTrack[]> {
  const collector = createTrackCollector();
  yield* readGpxElements(text, collector);
  return collector.getTracks();
}
