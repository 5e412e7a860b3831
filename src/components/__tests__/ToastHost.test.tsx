import { act, render, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../dev/testing/interactions';
import { showToast } from '../../store/toastStore';
import { ToastHost } from '../overlays/ToastHost';

it.each([
  ['positive', 3000],
  ['negative', 5000],
] as const)('shows a %s toast for %i ms', async (tone, durationMs) => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => showToast('Message', tone));
  await advanceTime(durationMs - 1);
  expect(screen.getByText('Message')).toBeOnTheScreen();

  await advanceTime(1);

  expect(screen.queryByText('Message')).toBeNull();
});
