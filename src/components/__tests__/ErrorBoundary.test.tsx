import { render, screen } from '@testing-library/react-native';

import { AppLauncher } from '../../../App';
import { pressButton } from '../../../dev/testing/interactions';
import { createTestApp } from '../../../dev/testing/renderApp';

const LAUNCH_ERROR = new Error('unable to open database file');

async function renderFailingLaunch() {
  jest.spyOn(console, 'error').mockImplementation();
  const { platform, services } = await createTestApp();
  const getServices = jest.fn((): typeof services => {
    throw LAUNCH_ERROR;
  });
  render(<AppLauncher getServices={getServices} crashReporter={platform.crashReporter} />);
  await screen.findByText('Something went wrong');
  return { platform, services, getServices };
}

describe('ErrorBoundary', () => {
  it('reports an error from getServices', async () => {
    const { platform } = await renderFailingLaunch();

    expect(platform.getEvents('error')).toEqual([{ type: 'error', error: LAUNCH_ERROR }]);
  });

  it('launches the app on Retry once getServices succeeds', async () => {
    const { services, getServices } = await renderFailingLaunch();
    getServices.mockReturnValue(services);

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Arm' })).toBeOnTheScreen();
  });
});
