import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  openRunDetail,
  openTab,
  pressButton,
} from '../../../dev/testing/interactions';
import { buildNewRun } from '../../../dev/testing/newRuns';
import { renderAppWithRuns } from '../../../dev/testing/renderAppWithRuns';

/** Both presses arrive before the next render, as they do while the JavaScript thread is busy. */
async function pressButtonTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(1000);
}

beforeEach(() => renderAppWithRuns(buildNewRun('Run A')));

it('opens one screen for a double tap on a run', async () => {
  await openTab('Runs');

  await pressButtonTwice(/^Run A/);
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Runs' })).toBeOnTheScreen();
});

it('closes one screen for a double tap on Back', async () => {
  await openRunDetail('Run A');
  await pressButton('Compare');
  await screen.findByText('Pick a run to compare');

  await pressButtonTwice('Back');

  expect(screen.getByRole('button', { name: 'Share Screenshot' })).toBeOnTheScreen();
});
