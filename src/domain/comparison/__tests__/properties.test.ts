import { pairs } from 'd3-array';
import fc from 'fast-check';

import { buildPhaseTrack } from '../../../../dev/simulator/phaseTrack';
import type { TrackPoint } from '../../run';
import { compareRuns } from '../compareRuns';

const phaseArbitrary = fc.record({
  speedKmh: fc.constantFrom(0, 3, 20, 36, 90),
  durationS: fc.integer({ min: 1, max: 15 }),
  headingDegrees: fc.constantFrom(0, 0, 0, 20, 90, 180, 270),
  hasDeviceSpeed: fc.constantFrom(true, true, false),
});

/** Erratic runs from one start, with stops, reversals, missing speeds and a gap. */
const runArbitrary = fc
  .tuple(fc.array(phaseArbitrary, { minLength: 1, maxLength: 10 }), fc.nat(60), fc.nat(6))
  .map(([phases, gapIndex, gapLength]) =>
    buildPhaseTrack(phases)
      .map((fix, index) => ({ ...fix, segment: index <= gapIndex ? 1 : 2 }))
      .filter((_, index) => index <= gapIndex || index > gapIndex + gapLength),
  );

function assertForAnyPair(assertPair: (base: TrackPoint[], other: TrackPoint[]) => void) {
  fc.assert(fc.property(runArbitrary, runArbitrary, assertPair), { seed: 1, numRuns: 300 });
}

describe('any two runs', () => {
  it('have an overlap ratio from 0 to 1', () => {
    assertForAnyPair((base, other) => {
      const { overlapRatio } = compareRuns(base, other);

      expect(overlapRatio).toBeGreaterThanOrEqual(0);
      expect(overlapRatio).toBeLessThanOrEqual(1);
    });
  });

  it('have a finite gap at every point', () => {
    assertForAnyPair((base, other) => {
      const { matches } = compareRuns(base, other);

      expect(matches.filter((match) => !Number.isFinite(match.gapS))).toEqual([]);
    });
  });

  it('are matched in route order', () => {
    assertForAnyPair((base, other) => {
      const { matches } = compareRuns(base, other);
      const timestampsMs = matches.flatMap((match) => match.otherTimestampMs ?? []);

      expect(pairs(timestampsMs).filter(([previous, next]) => next < previous)).toEqual([]);
    });
  });

  it('return the opposite result when swapped', () => {
    assertForAnyPair((base, other) => {
      expect(compareRuns(base, other).timeDifferenceS).toBeCloseTo(
        -compareRuns(other, base).timeDifferenceS,
      );
    });
  });
});
