import { buildPhaseTrack } from '../../../../dev/simulator/phaseTrack';
import { formatSampleGpx, formatSampleTrack } from '../../../../dev/testing/gpxSamples';
import { completeTask } from '../incrementalTask';
import { parseGpx } from '../parseGpx';

const TIME = '<time>2026-06-13T07:12:00Z</time>';
const POINT = `<trkpt lat="46.5" lon="10.4">${TIME}</trkpt>`;
const RIDE = formatSampleGpx(formatSampleTrack(buildPhaseTrack([{ speedKmh: 36, durationS: 3 }])));

const parseTracks = (text: string) => completeTask(parseGpx(text));
const wrapPoints = (points: string) => formatSampleGpx(`<trk><trkseg>${points}</trkseg></trk>`);
const wrapPointContent = (content: string) =>
  wrapPoints(`<trkpt lat="46.5" lon="10.4">${content}</trkpt>`);
const parsePoint = (content: string) => parseTracks(wrapPointContent(content))[0].points[0];

function expectProblem(text: string, problem: object) {
  expect(() => parseTracks(text)).toThrow(expect.objectContaining({ problem }));
}

describe('parseGpx', () => {
  it('reads a GPX 1.0 point, whose speed is not an extension', () => {
    expect(parsePoint(`<ele>1480.5</ele>${TIME}<speed>12.5</speed>`)).toEqual({
      t: Date.UTC(2026, 5, 13, 7, 12),
      lat: 46.5,
      lng: 10.4,
      altitudeM: 1480.5,
      speedMps: 12.5,
      accuracyM: null,
      segment: 1,
    });
  });

  it('reads speed from an extension with an undeclared prefix', () => {
    expect(parsePoint(`${TIME}<extensions><x:speed>3</x:speed></extensions>`).speedMps).toBe(3);
  });

  it('reads speed from the attribute that Slopes writes', () => {
    const extensions = '<extensions><gte:gps speed="12.5" azimuth="212.3"/></extensions>';

    expect(parsePoint(TIME + extensions).speedMps).toBe(12.5);
  });

  it.each([
    ['a BOM', `\uFEFF${RIDE}`],
    ['CRLF line endings', RIDE.replaceAll('\n', '\r\n')],
    ['whitespace before the declaration', `\n  ${RIDE}`],
    ['a namespace prefix on every element', RIDE.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['single-quoted attributes', RIDE.replaceAll('"', "'")],
    ['a point inside a comment', RIDE.replace('<trkseg>', `<trkseg><!-- ${POINT} -->`)],
  ])('reads the same tracks from a file with %s', (_variant, text) => {
    expect(parseTracks(text)).toEqual(parseTracks(RIDE));
  });

  it.each([
    '2026-06-13T09:12:00+02:00',
    '2026-06-13T09:12:00+0200',
    '2026-06-13T03:42:00-03:30',
    '2026-06-13T07:12:00',
    '2026-06-13 07:12:00',
    '2026-06-13T07:12:00.000000Z',
  ])('reads the time %s as 07:12 UTC', (time) => {
    expect(parsePoint(`<time>${time}</time>`).t).toBe(Date.UTC(2026, 5, 13, 7, 12));
  });

  it.each(['', '<ele/>', '<ele>NaN</ele>'])('reads the elevation "%s" as missing', (elevation) => {
    expect(parsePoint(elevation + TIME).altitudeM).toBeNull();
  });

  it('reads a decimal comma', () => {
    expect(parsePoint(`<ele>1480,5</ele>${TIME}`).altitudeM).toBe(1480.5);
  });

  it('decodes entities and CDATA in a name', () => {
    const name = '<name>A &amp; B &#x1F3C2; <![CDATA[<fast>]]></name>';

    const [track] = parseTracks(formatSampleGpx(`<trk>${name}<trkseg>${POINT}</trkseg></trk>`));

    expect(track.fields.get('name')).toBe('A & B 🏂 <fast>');
  });

  it('numbers the non-empty segments from 1', () => {
    const [track] = parseTracks(wrapPoints(`${POINT}</trkseg><trkseg/><trkseg>${POINT}`));

    expect(track.points.map((point) => point.segment)).toEqual([1, 2]);
  });

  it('reads a route with times as a track', () => {
    const text = formatSampleGpx(`<rte><rtept lat="1" lon="2">${TIME}</rtept></rte>`);

    expect(parseTracks(text)[0].points).toMatchObject([{ lat: 1, lng: 2 }]);
  });

  it.each([
    ['time', '<trkpt lat="1" lon="2"/>'],
    ['position', `<trkpt lat="NaN" lon="">${TIME}</trkpt>`],
  ])('skips a point without a %s', (_field, incompletePoint) => {
    expect(parseTracks(wrapPoints(incompletePoint + POINT))[0].points).toHaveLength(1);
  });

  it('reads every point of a file that spans many chunks', () => {
    const fixes = buildPhaseTrack([{ speedKmh: 36, durationS: 2000 }]);

    const [track] = parseTracks(formatSampleGpx(formatSampleTrack(fixes)));

    expect(track.points.map(({ t }) => t)).toEqual(fixes.map(({ t }) => t));
  });
});

describe('parseGpx errors', () => {
  it.each([
    ['a blank file', 'empty', ' \n'],
    ['CSV', 'notGpx', 'lat,lng\n1,2'],
    ['KML', 'notGpx', '<?xml version="1.0"?><kml></kml>'],
    ['UTF-16', 'notText', Buffer.from(RIDE, 'utf16le').toString('utf8')],
    ['an empty track', 'noPoints', wrapPoints('')],
    ['waypoints', 'waypointsOnly', formatSampleGpx(`<wpt lat="1" lon="2">${TIME}</wpt>`)],
    ['a planned route', 'noTimes', formatSampleGpx('<rte><rtept lat="1" lon="2"/></rte>')],
  ])('rejects %s as %s', (_input, code, text) => {
    expectProblem(text, { code });
  });

  it('rejects a file that is cut anywhere inside its root element as truncated', () => {
    for (let length = RIDE.indexOf('version="1.1"'); length < RIDE.trimEnd().length; length++) {
      expectProblem(RIDE.slice(0, length), { code: 'truncated' });
    }
  });

  it('names the line of a mismatched tag', () => {
    expectProblem(wrapPointContent('<ele>1</time>'), { code: 'malformed', line: 3 });
  });

  it('names the line and value of an ambiguous time', () => {
    const value = '01/02/2026 07:12';

    expectProblem(wrapPointContent(`<time>${value}</time>`), {
      code: 'invalidTime',
      line: 3,
      value,
    });
  });

  it('names the line and value of a coordinate that is not a number', () => {
    const text = wrapPoints(POINT.replace('46.5', '46.5N'));

    expectProblem(text, { code: 'invalidCoordinate', line: 3, value: '46.5N' });
  });

  it('does not expand an entity that the file declares', () => {
    const text = '<!DOCTYPE gpx [<!ENTITY long "text">]><gpx><trk><name>&long;</name></trk></gpx>';

    expectProblem(text, { code: 'malformed', line: 1 });
  });
});
