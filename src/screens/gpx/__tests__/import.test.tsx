import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildLiftServedDay,
  createPickedFile,
  formatSampleGpx,
  formatSampleTrack,
} from '../../../../dev/testing/gpxSamples';
import { openTab, pressButton, pressControl } from '../../../../dev/testing/interactions';
import { createTestApp, renderApp, type TestApp } from '../../../../dev/testing/renderApp';
import type { PickedFile } from '../../../services/platformServices';

const formatDay = (descentCount: number) =>
  formatSampleGpx(formatSampleTrack(buildLiftServedDay(descentCount)));
const DAY_FILE = createPickedFile(formatDay(3));

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await renderApp(app.services);
  await openTab('Runs');
});

async function chooseFile(file: PickedFile | null) {
  app.platform.files.pickFile = async () => file;
  const [importButton] = await screen.findAllByRole('button', { name: 'Import a GPX file' });
  fireEvent.press(importButton);
  await pressButton('Choose a file');
}

const listRuns = () => app.services.repositories.runs.listRuns({ offset: 0, limit: 10 }).runs;

describe('GPX import', () => {
  it('lists the detected runs before saving', async () => {
    await chooseFile(DAY_FILE);

    expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(3);
    expect(listRuns()).toEqual([]);
  });

  it('lists the imported runs in Runs', async () => {
    await chooseFile(DAY_FILE);

    await pressButton('Import 3 runs');

    expect(await screen.findByText(/^3 runs · 3\.0 km/)).toBeOnTheScreen();
  });

  it('omits a deselected run', async () => {
    await chooseFile(DAY_FILE);

    fireEvent.press((await screen.findAllByRole('checkbox'))[0]);
    await pressButton('Import 2 runs');

    expect(await screen.findByText('Imported 2 runs.')).toBeOnTheScreen();
  });

  it('disables saving while no run is selected', async () => {
    await chooseFile(DAY_FILE);

    await pressButton('Select none');

    expect(screen.getByRole('button', { name: 'Select a run to import' })).toBeDisabled();
  });

  it('saves the runs under the chosen sport', async () => {
    await chooseFile(createPickedFile(formatDay(1)));

    await pressButton(/Sport/);
    await pressControl('radio', /Snowboard/);
    await pressButton('Import 1 run');

    await screen.findByText('Imported 1 run.');
    expect(listRuns()).toMatchObject([{ sport: 'snowboard' }]);
  });

  it('does not offer a run that is already saved', async () => {
    await chooseFile(createPickedFile(formatDay(1)));
    await pressButton('Import 1 run');

    await chooseFile(DAY_FILE);

    expect(await screen.findByText(/^You already have 1 of them/)).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  it('shows a message when every run is a duplicate', async () => {
    await chooseFile(DAY_FILE);
    await pressButton('Import 3 runs');

    await chooseFile(DAY_FILE);

    expect(await screen.findByText('You already have its 3 runs on this phone.')).toBeOnTheScreen();
  });

  it('keeps the selection on screen when saving fails', async () => {
    await chooseFile(DAY_FILE);
    app.database.setWriteFailure(true);

    await pressButton('Import 3 runs');

    expect(await screen.findByText(/nothing was imported/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: 'Import 3 runs', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('stays idle when the picker is cancelled', async () => {
    await chooseFile(null);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it('returns to idle when reading is cancelled', async () => {
    let finishReading = (_text: string) => {};
    await chooseFile({
      ...DAY_FILE,
      readText: () => new Promise((resolve) => (finishReading = resolve)),
    });
    await screen.findByRole('progressbar');

    await pressButton('Cancel');
    finishReading(formatDay(3));

    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it.each([
    ['This isn’t a GPX file', createPickedFile('lat,lng')],
    ['This file is cut off', createPickedFile(formatDay(1).slice(0, 5000))],
    ['This file has only waypoints', createPickedFile('<gpx><wpt lat="1" lon="2"/></gpx>')],
    ['This route has no times', createPickedFile('<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>')],
    ['Line 2 isn’t valid GPX.', createPickedFile('<gpx>\n<trk></rte></gpx>')],
    ['It’s 31.4 MB and the limit is 25 MB.', { ...DAY_FILE, sizeBytes: 31_400_000 }],
  ])('shows "%s" for such a file', async (expectedText, file) => {
    await chooseFile(file);

    expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
  });
});
