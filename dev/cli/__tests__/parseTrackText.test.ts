import { parseTrackText } from '../parseTrackText';

const HEADER = 'timestamp_ms,lat,lng,altitude_m,speed_mps,accuracy_m';
const ROW = '1781334720000,46.5,-10.25,1480,,5';
const FIX = {
  t: 1781334720000,
  lat: 46.5,
  lng: -10.25,
  altitudeM: 1480,
  speedMps: null,
  accuracyM: 5,
};

it.each([
  ['an empty cell', `${HEADER}\n${ROW}\n`],
  ['a BOM', `\uFEFF${HEADER}\n${ROW}`],
  ['mixed line endings', `${HEADER}\r\n\r\n${ROW}\n\r`],
  ['a title row', `My ride\n\n${HEADER}\n${ROW}`],
  [
    'semicolons and decimal commas',
    `${HEADER.replace(/,/g, ';')}\n1781334720000;46,5;-10,25;1480;;5`,
  ],
  [
    'reordered and extra columns',
    'lng,lat,note,timestamp_ms,altitude_m,speed_mps,accuracy_m\n-10.25,46.5,x,1781334720000,1480,,5',
  ],
])('reads a CSV file with %s', (_, text) => {
  expect(parseTrackText('ride.csv', text)).toEqual([FIX]);
});

it('reads a constant altitude of 0 as missing', () => {
  const [fix] = parseTrackText('ride.csv', `${HEADER}\n${ROW.replace('1480', '0')}`);

  expect(fix.altitudeM).toBeNull();
});

it.each([
  ['CSV header lacks accuracy_m', 'timestamp_ms,lat,lng,altitude_m,speed_mps'],
  ['the file has no fixes', HEADER],
  ['line 3: expected 6 cells, found 2', `${HEADER}\n${ROW}\n1781334721000,46.5`],
  ['line 2: altitude_m "high" is not a number', `${HEADER}\n1781334720000,46.5,7,high,,`],
  ['line 2: lat "146.5" is not between -90 and 90', `${HEADER}\n1781334720000,146.5,7,,,`],
  ['timestamp_ms "1781334720" is not epoch milliseconds', `${HEADER}\n1781334720,46.5,7,,,`],
])('rejects a CSV file with the message: %s', (message, text) => {
  expect(() => parseTrackText('ride.csv', text)).toThrow(message);
});

it('reads a file named .GPX as GPX', () => {
  const points = ['00', '01'].map(
    (seconds) => `<trkpt lat="46.5" lon="7"><time>2026-06-13T07:12:${seconds}Z</time></trkpt>`,
  );

  const fixes = parseTrackText(
    'RIDE.GPX',
    `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`,
  );

  expect(fixes).toMatchObject([{ t: FIX.t }, { t: FIX.t + 1000 }]);
});
