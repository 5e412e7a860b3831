import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/interactions';
import { renderArmedApp } from '../../../../dev/testing/recordScreen';
import { climbBy, descendBy, standFor } from '../../../../dev/testing/trackPhases';

const LAP = [standFor(10), descendBy(50), standFor(10), climbBy(50, 15)];

async function rideTwoLaps() {
  const { deliverPhases } = await renderArmedApp('allDay');
  await deliverPhases(...LAP, ...LAP);
}

describe('Ride all day', () => {
  it('shows the run count between runs', async () => {
    await rideTwoLaps();

    expect(await screen.findByLabelText('Runs 2')).toBeOnTheScreen();
  });

  it('lists the runs of the day on End day', async () => {
    await rideTwoLaps();

    await pressButton('End day');

    expect(await screen.findAllByRole('button', { name: /^Delete / })).toHaveLength(2);
  });

  it('excludes a deleted run from the totals of the day', async () => {
    await rideTwoLaps();
    await pressButton('End day');

    fireEvent.press((await screen.findAllByRole('button', { name: /^Delete / }))[1]);
    await pressButton('Delete');

    expect(await screen.findByLabelText('Runs 1')).toBeOnTheScreen();
  });

  it('closes the Cancel confirmation when one batch ends a run and starts the next', async () => {
    const { deliverPhases } = await renderArmedApp('allDay');
    await deliverPhases(standFor(10), descendBy(50));
    await pressButton('Cancel');

    await deliverPhases(standFor(10), climbBy(50, 15), standFor(10), descendBy(50));

    expect(screen.queryByText('Discard this run?')).toBeNull();
  });

  it('shows a toast when the day ends without a run', async () => {
    await renderArmedApp('allDay');

    await pressButton('End day');

    expect(screen.getByText('Day ended with no runs.')).toBeOnTheScreen();
  });
});
