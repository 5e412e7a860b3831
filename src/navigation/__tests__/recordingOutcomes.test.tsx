import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_SIGN_IN_CODE } from '../../../dev/fakeServer/accounts';
import {
  advanceTime,
  openRunDetail,
  openTab,
  pressButton,
} from '../../../dev/testing/interactions';
import { buildNewRun } from '../../../dev/testing/newRuns';
import { renderArmedApp } from '../../../dev/testing/recordScreen';
import { rideFor, standFor } from '../../../dev/testing/trackPhases';

const RESPONSE_DELAY_MS = 10_000;

let app: Awaited<ReturnType<typeof renderArmedApp>>;

beforeEach(async () => {
  app = await renderArmedApp();
  app.services.repositories.saveRuns([buildNewRun('Run A')]);
});

async function recordRun() {
  await app.deliverPhases(rideFor(30), standFor(6));
  await screen.findByLabelText('Distance 0.30 km');
}

describe('a run that is saved while another screen is open', () => {
  it('closes the sheet of that screen', async () => {
    await openRunDetail('Run A');
    await pressButton('More');

    await recordRun();

    expect(screen.queryByText('Delete run', { includeHiddenElements: true })).toBeNull();
  });

  it('hides the text dialog of that screen', async () => {
    await openRunDetail('Run A');
    await pressButton('Rename Run A');

    await recordRun();

    expect(screen.queryByLabelText('Run name', { includeHiddenElements: true })).toBeNull();
  });

  it('restores the text dialog with its text on Back', async () => {
    await openRunDetail('Run A');
    await pressButton('Rename Run A');
    fireEvent.changeText(screen.getByLabelText('Run name'), 'Dawn patrol');
    await recordRun();

    await pressButton('Back');

    expect(screen.getByLabelText('Run name')).toHaveDisplayValue('Dawn patrol');
  });

  it('removes a sign-in screen that completes behind Run Detail', async () => {
    app.server.addRider('Known');
    await openTab('Friends');
    await pressButton('Sign in');
    fireEvent.changeText(screen.getByLabelText('Email address'), 'known@example.com');
    await pressButton('Send code');
    app.server.setDelay(RESPONSE_DELAY_MS);
    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), FAKE_SIGN_IN_CODE);
    await recordRun();
    await advanceTime(RESPONSE_DELAY_MS);

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
  });
});
