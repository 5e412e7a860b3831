import { formatDistance, formatLength, formatSpeed } from '../formatMeasurement';

describe.each([
  ['metric', '36.0 km/h', '2.04 km', '1,500 m'],
  ['imperial', '22.4 mph', '1.27 mi', '4,921 ft'],
] as const)('%s units', (units, expectedSpeed, expectedDistance, expectedLength) => {
  it(`formats 10 m/s as ${expectedSpeed}`, () => {
    expect(formatSpeed(10, units).text).toBe(expectedSpeed);
  });

  it(`formats a distance of 2,040 m as ${expectedDistance}`, () => {
    expect(formatDistance(2040, units).text).toBe(expectedDistance);
  });

  it(`formats a length of 1,500 m as ${expectedLength}`, () => {
    expect(formatLength(1500, units).text).toBe(expectedLength);
  });
});
