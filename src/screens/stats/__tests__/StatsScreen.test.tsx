import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl } from '../../../../dev/testing/interactions';
import { buildNewRun } from '../../../../dev/testing/newRuns';
import { renderAppWithRuns } from '../../../../dev/testing/renderAppWithRuns';

const RECENT_RUN = buildNewRun('recent', { startedAt: '2026-06-10T10:00Z' });
const OLD_FAST_RUN = buildNewRun('old', {
  startedAt: '2026-04-01T10:00Z',
  phases: [{ speedKmh: 72, durationS: 50 }],
});

describe('StatsScreen', () => {
  it('shows zeroed figures on a fresh install (acceptance check 11)', async () => {
    await renderAppWithRuns();

    await openTab('Stats');

    for (const label of [
      'Top speed 0.0 km/h',
      'Runs 0',
      'Distance 0.0 km',
      'Moving time 0:00',
      'Best average 0.0 km/h',
      'Longest run 0.00 km',
    ]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('sums the distance of all runs', async () => {
    await renderAppWithRuns(RECENT_RUN, OLD_FAST_RUN);

    await openTab('Stats');

    expect(await screen.findByLabelText('Distance 1.3 km')).toBeOnTheScreen();
  });

  it('excludes older runs from Last 30 days', async () => {
    await renderAppWithRuns(RECENT_RUN, OLD_FAST_RUN);
    await openTab('Stats');

    await pressControl('radio', 'Last 30 days');

    expect(await screen.findByLabelText('Distance 0.3 km')).toBeOnTheScreen();
  });

  it('links the top speed to its run', async () => {
    await renderAppWithRuns(RECENT_RUN, OLD_FAST_RUN);
    await openTab('Stats');

    await pressButton(/^old/);

    expect(await screen.findByRole('button', { name: 'Rename old' })).toBeOnTheScreen();
  });
});
