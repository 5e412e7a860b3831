import { act, screen } from '@testing-library/react-native';

import { openRunDetail, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createUploadTestApp,
  getUploadState,
  listPublicRunNames,
  processQueue,
  uploadRun,
  type UploadTestApp,
} from '../../../../dev/testing/uploadHarness';

let app: UploadTestApp;

beforeEach(async () => {
  app = await createUploadTestApp();
});

async function openDeleteDialog() {
  await renderApp(app.services);
  await openRunDetail('Run A');
  await pressButton('More');
  await pressButton('Delete run');
}

describe('a public run', () => {
  beforeEach(() => uploadRun(app));

  it.each([
    ['Delete run and upload', []],
    ['Delete run, keep upload', ['Run A']],
  ])('is deleted by "%s"', async (buttonName, expectedPublicNames) => {
    await openDeleteDialog();

    await pressButton(buttonName);

    expect(getUploadState(app)).toBe('deleted');
    expect(listPublicRunNames(app)).toEqual(expectedPublicNames);
  });

  it('is kept, with the reason, when its upload cannot be deleted', async () => {
    await openDeleteDialog();
    app.server.setFailure('unreachable');

    await pressButton('Delete run and upload');

    expect(await screen.findByText(/^Nothing was deleted. Couldn’t connect/)).toBeOnTheScreen();
    expect(getUploadState(app)).toBe('public');
  });

  it('warns a signed-out rider that the upload stays', async () => {
    await app.services.accounts.signOut();

    await openDeleteDialog();

    expect(screen.getByText(/Its upload stays public/)).toBeOnTheScreen();
  });
});

describe('a queued run whose response was lost', () => {
  beforeEach(async () => {
    app.server.loseNextResponse('uploadRun');
    await uploadRun(app);
    app.server.setFailure('timeout', ['uploadRun']);
    await openDeleteDialog();
  });

  it('is deleted with its copy on the server', async () => {
    await pressButton('Delete');

    expect(getUploadState(app)).toBe('deleted');
    expect(listPublicRunNames(app)).toEqual([]);
  });

  it('leaves no copy when the upload completes behind the dialog', async () => {
    app.server.setFailure(null);
    await act(() => processQueue(app));

    await pressButton('Delete');

    expect(listPublicRunNames(app)).toEqual([]);
  });
});
