import { screen, within } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../../dev/testing/interactions';
import { buildNewRun } from '../../../../dev/testing/newRuns';
import { renderAppWithRuns } from '../../../../dev/testing/renderAppWithRuns';

const EMPTY_MESSAGE = 'No runs yet. Arm a recording at the top of your hill.';
const OLDER_FAST_RUN = buildNewRun('run-1', {
  startedAt: '2026-06-01T10:00Z',
  phases: [{ speedKmh: 72, durationS: 50 }],
});
const NEWER_RUN = buildNewRun('run-2', { startedAt: '2026-06-01T11:00Z' });

describe('RunsScreen', () => {
  it('shows the empty message on a fresh install (acceptance check 11)', async () => {
    await renderAppWithRuns();

    await openTab('Runs');

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('lists runs newest first', async () => {
    await renderAppWithRuns(OLDER_FAST_RUN, NEWER_RUN);

    await openTab('Runs');

    const titles = await screen.findAllByText(/^run-/);
    expect(titles.map((title) => title.props.children)).toEqual(['run-2', 'run-1']);
  });

  it('shows the totals of a day', async () => {
    await renderAppWithRuns(OLDER_FAST_RUN, NEWER_RUN);

    await openTab('Runs');

    expect(await screen.findByText(/^2 runs · 1.3 km/)).toBeOnTheScreen();
  });

  it('marks only the fastest run of a sport as personal best', async () => {
    await renderAppWithRuns(OLDER_FAST_RUN, NEWER_RUN);

    await openTab('Runs');

    expect(await screen.findAllByText('Personal best')).toHaveLength(1);
    expect(
      within(screen.getByRole('button', { name: 'run-1' })).getByText('Personal best'),
    ).toBeOnTheScreen();
  });

  it('deletes a run through the swipe action', async () => {
    await renderAppWithRuns(NEWER_RUN);
    await openTab('Runs');

    await pressButton('Delete run-2');
    await pressButton('Delete');

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('lists the runs on Retry after a failed read', async () => {
    const { services } = await renderAppWithRuns(NEWER_RUN);
    jest.spyOn(services.repositories.runs, 'getDayTotals').mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    await openTab('Runs');

    await pressButton('Retry');

    expect(await screen.findByText('run-2')).toBeOnTheScreen();
  });
});
