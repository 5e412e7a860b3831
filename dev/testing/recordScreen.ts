import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl } from './interactions';
import { createTestApp, renderApp, type TestApp } from './renderApp';
import type { Fix } from '../../src/domain/run';
import { buildPhaseTrack, type TrackPhase } from '../simulator/phaseTrack';

interface ArmedApp extends TestApp {
  /** Delivers the fixes of `phases` as one batch that continues from the previous one. */
  deliverPhases(...phases: TrackPhase[]): Promise<void>;
}

/** Renders a fresh install and arms it through the permission flow. */
export async function renderArmedApp(
  mode: 'auto' | 'manual' | 'allDay' = 'auto',
): Promise<ArmedApp> {
  const app = await createTestApp();
  await renderApp(app.services);
  if (mode === 'manual') await pressControl('radio', 'Manual Stop');
  if (mode === 'allDay') await pressControl('switch', 'Ride all day');
  await pressButton('Arm');
  await pressButton('Continue');
  await screen.findByText('Ready. Start riding.');
  let lastFix: Fix | undefined;

  return {
    ...app,
    async deliverPhases(...phases) {
      const fixes = buildPhaseTrack(phases, {
        start: lastFix,
        startTimestampMs: lastFix?.t ?? Date.now(),
        startAltitudeM: lastFix?.altitudeM,
      });
      lastFix = fixes[fixes.length - 1];
      jest.setSystemTime(lastFix.t);
      act(() => app.services.recording.handleFixes(fixes));
      await advanceTime();
    },
  };
}
