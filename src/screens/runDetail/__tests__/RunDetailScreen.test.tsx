import { fireEvent, screen } from '@testing-library/react-native';

import { openRunDetail, pressButton, pressControl } from '../../../../dev/testing/interactions';
import { buildNewRun } from '../../../../dev/testing/newRuns';
import { renderAppWithRuns } from '../../../../dev/testing/renderAppWithRuns';
import { rideFor } from '../../../../dev/testing/trackPhases';

async function openOneKilometreRun() {
  const app = await renderAppWithRuns(buildNewRun('run-1', { phases: [rideFor(100)] }));
  await openRunDetail('run-1');
  fireEvent(screen.getByTestId('route-plot'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 280 } },
  });
  return app;
}

async function submitText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');
}

describe('pins', () => {
  it('draws 6 pins on a 1 km run (acceptance check 6)', async () => {
    await openOneKilometreRun();

    expect(screen.getAllByRole('button', { name: /^(Start|Finish|Pin at .*)$/ })).toHaveLength(6);
  });

  it('shows 0.50 km for the 500 m pin (acceptance check 6)', async () => {
    await openOneKilometreRun();

    await pressButton('Pin at 0.50 km');

    expect(screen.getByLabelText('Distance 0.50 km')).toBeOnTheScreen();
  });

  it('reopens a pin through the cursor marker that covers it', async () => {
    await openOneKilometreRun();
    await pressButton('Pin at 0.50 km');
    await pressButton('Close');

    await pressButton('Selected position');

    expect(screen.getByLabelText('Distance 0.50 km')).toBeOnTheScreen();
  });

  it('steps to the next pin', async () => {
    await openOneKilometreRun();
    await pressButton('Pin at 0.50 km');

    await pressButton('Next');

    expect(screen.getByLabelText('Time 1:15')).toBeOnTheScreen();
  });
});

describe('map and chart', () => {
  it('shows the chart cursor on the map', async () => {
    await openOneKilometreRun();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByText('36.0 km/h at 0.05 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Selected position')).toBeOnTheScreen();
  });

  it('stores the selected map type', async () => {
    const { services } = await openOneKilometreRun();

    await pressControl('radio', 'Satellite');

    expect(services.settingsStore.getState().settings.mapType).toBe('satellite');
  });
});

describe('editing', () => {
  it('renames the run', async () => {
    await openOneKilometreRun();
    await pressButton('Rename run-1');

    await submitText('Run name', ' Dawn patrol ');

    expect(await screen.findByRole('button', { name: 'Rename Dawn patrol' })).toBeOnTheScreen();
  });

  it.each([0, 61])('rejects a name of %i characters at the field', async (characterCount) => {
    await openOneKilometreRun();
    await pressButton('Rename run-1');

    await submitText('Run name', 'x'.repeat(characterCount));

    expect(screen.getByText('Use 1 to 60 characters.')).toBeOnTheScreen();
  });

  it('retains the typed name when the write fails', async () => {
    const { database } = await openOneKilometreRun();
    await pressButton('Rename run-1');
    database.setWriteFailure(true);

    await submitText('Run name', 'Dawn patrol');

    expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Dawn patrol')).toBeOnTheScreen();
  });

  it('stores a typed spot name', async () => {
    const { services } = await openOneKilometreRun();
    await pressButton('More');
    await pressButton('Edit spot');

    await submitText('Spot name', 'Old pass road');

    expect(services.repositories.runs.getRun('run-1')?.spotName).toBe('Old pass road');
  });

  it('stores a changed sport', async () => {
    const { services } = await openOneKilometreRun();
    await pressButton('More');
    await pressButton('Change sport');

    await pressControl('radio', 'Snowboard');

    expect(services.repositories.runs.getRun('run-1')?.sport).toBe('snowboard');
  });

  it('returns to Runs after a confirmed delete', async () => {
    await openOneKilometreRun();
    await pressButton('More');
    await pressButton('Delete run');

    await pressButton('Delete');

    expect(await screen.findByText(/^No runs yet/)).toBeOnTheScreen();
  });
});
