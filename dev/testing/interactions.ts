import { act, fireEvent, screen } from '@testing-library/react-native';

/** Runs the timers that are due within `durationMs`, and the promises and renders they cause. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for the control with this role and name, and presses it. */
export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function openRunDetail(runName: string): Promise<void> {
  await openTab('Runs');
  fireEvent.press(await screen.findByText(runName));
  await screen.findByRole('button', { name: 'Compare' });
}
