import XmlBuilder from 'fast-xml-builder';

import type { TrackPoint } from '../run';
import { splitSegments } from '../runSummary';
import { EXPORT_MARKER_ELEMENT, type GpxRun } from './gpxRun';
import { formatDecimal, replaceNonTextCharacters } from './gpxValues';

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Dropline" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
  xmlns:dropline="urn:dropline:gpx:1">
`;
const DOCUMENT_END = '</gpx>\n';

/** Escapes all text, reads a key that starts with `@_` as an attribute, and omits `undefined`. */
const xmlBuilder = new XmlBuilder({ ignoreAttributes: false, suppressEmptyNode: true });

function formatOptionalDecimal(value: number | null): string | undefined {
  return value === null ? undefined : formatDecimal(value);
}

function formatOptionalText(text: string | null): string | undefined {
  return text === null ? undefined : replaceNonTextCharacters(text);
}

function buildPointElement(point: TrackPoint): object {
  const speed = formatOptionalDecimal(point.speedMps);
  return {
    '@_lat': formatDecimal(point.lat),
    '@_lon': formatDecimal(point.lng),
    ele: formatOptionalDecimal(point.altitudeM),
    time: new Date(point.t).toISOString(),
    extensions: {
      'gpxtpx:TrackPointExtension': speed && { 'gpxtpx:speed': speed },
      'dropline:accuracy': formatOptionalDecimal(point.accuracyM),
    },
  };
}

/** One `<trk>` element, from which `restoreRun` reads the run back. */
export function formatGpxTrack(run: GpxRun): string {
  const trk = {
    name: formatOptionalText(run.name),
    type: formatOptionalText(run.sport),
    extensions: {
      [`dropline:${EXPORT_MARKER_ELEMENT}`]: {
        'dropline:mode': run.mode,
        'dropline:utcOffsetMinutes': run.utcOffsetMinutes,
        'dropline:spotName': formatOptionalText(run.spotName),
        'dropline:countryCode': formatOptionalText(run.countryCode),
      },
    },
    trkseg: splitSegments(run.points).map((points) => ({ trkpt: points.map(buildPointElement) })),
  };
  return `${xmlBuilder.build({ trk })}\n`;
}

/** A GPX 1.1 file from results of `formatGpxTrack`. */
export function formatGpxDocument(trackElements: readonly string[]): string {
  return DOCUMENT_START + trackElements.join('') + DOCUMENT_END;
}
