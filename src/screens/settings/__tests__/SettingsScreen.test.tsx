import { fireEvent, screen } from '@testing-library/react-native';

import { openRunDetail, pressButton, pressControl } from '../../../../dev/testing/interactions';
import { buildNewRun } from '../../../../dev/testing/newRuns';
import { renderAppWithRuns } from '../../../../dev/testing/renderAppWithRuns';
import { createSettingsStore } from '../../../store/settingsStore';
import { LIGHT_THEME } from '../../../theme';

async function openSettings() {
  const { services } = await renderAppWithRuns(buildNewRun('run-at-10-mps'));
  await pressButton('Settings');
  return services;
}

function moveSlider(label: string, value: number) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

describe('SettingsScreen', () => {
  it('rejects stopSpeedKmh 5 with startSpeedKmh 5 (acceptance check 4)', async () => {
    const { settingsStore } = await openSettings();

    moveSlider('Start speed', 5);
    moveSlider('Stop speed', 5);

    expect(screen.getByText('Stop speed must be below start speed.')).toBeOnTheScreen();
    expect(settingsStore.getState().settings).toMatchObject({ startSpeedKmh: 5, stopSpeedKmh: 2 });
  });

  it('shows 10 m/s as 22.4 mph in standard units (acceptance check 5)', async () => {
    await openSettings();

    await pressControl('radio', 'Standard');
    await pressButton('Back');
    await openRunDetail('run-at-10-mps');

    expect(screen.getByLabelText('Top speed 22.4 mph')).toBeOnTheScreen();
  });

  it('applies the default mode to the Record screen', async () => {
    await openSettings();

    await pressControl('radio', 'Manual Stop');
    await pressButton('Back');

    expect(await screen.findByText(/^Pauses when you stop/)).toBeOnTheScreen();
  });

  it('applies the light theme', async () => {
    await openSettings();

    await pressControl('radio', 'Light');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: LIGHT_THEME.colors.text,
    });
  });

  it('persists a threshold across a restart', async () => {
    const { repositories } = await openSettings();

    moveSlider('Stop hold time', 12);

    expect(createSettingsStore(repositories.settings, 'metric').getState().settings.stopHoldS).toBe(
      12,
    );
  });

  it('uses the units of the locale until the rider selects others', async () => {
    const { repositories } = await openSettings();

    expect(createSettingsStore(repositories.settings, 'imperial').getState().settings.units).toBe(
      'imperial',
    );
  });
});
