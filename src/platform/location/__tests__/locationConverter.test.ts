import { Platform } from 'react-native';

import { buildPhaseTrack } from '../../../../dev/simulator/phaseTrack';
import { convertToNativeLocation } from '../../../../dev/testing/nativeLocations';
import { createLocationConverter } from '../locationConverter';

const RIDE = buildPhaseTrack([{ speedKmh: 54, durationS: 2 }]);

function convertFirstFix(overrides = {}) {
  return createLocationConverter()([convertToNativeLocation(RIDE[0], overrides)])[0];
}

describe('createLocationConverter', () => {
  it('converts a batch to fixes in time order', () => {
    const locations = RIDE.map((fix) => convertToNativeLocation(fix)).reverse();

    expect(createLocationConverter()(locations)).toEqual(RIDE);
  });

  it('rounds a fractional timestamp', () => {
    const location = { ...convertToNativeLocation(RIDE[0]), timestamp: 1000.6 };

    expect(createLocationConverter()([location])[0].t).toBe(1001);
  });

  it.each([0, -1, null])('drops a location whose accuracy is %s', (accuracy) => {
    expect(convertFirstFix({ accuracy })).toBeUndefined();
  });

  it.each([0, -1, null])('clears an altitude whose accuracy is %s', (altitudeAccuracy) => {
    expect(convertFirstFix({ altitudeAccuracy }).altitudeM).toBeNull();
  });

  it('clears a negative speed', () => {
    expect(convertFirstFix({ speed: -1 }).speedMps).toBeNull();
  });

  it('keeps a speed of 0 at rest', () => {
    const fixes = buildPhaseTrack([
      { speedKmh: 54, durationS: 3 },
      { speedKmh: 0, durationS: 6 },
    ]);

    expect(createLocationConverter()(fixes.map((fix) => convertToNativeLocation(fix)))).toEqual(
      fixes,
    );
  });

  it('clears a speed of 0 while the position moves between batches, on Android only', () => {
    const convertLocations = createLocationConverter();
    convertLocations([convertToNativeLocation(RIDE[0])]);

    const [fix] = convertLocations([convertToNativeLocation(RIDE[1], { speed: 0 })]);

    expect(fix.speedMps).toBe(Platform.OS === 'android' ? null : 0);
  });
});
