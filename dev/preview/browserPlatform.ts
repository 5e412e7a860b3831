import { captureRef } from 'react-native-view-shot';

import type { SqlDatabase } from '../../src/database/sqlDatabase';
import type { KeyValueStore, PickedFile } from '../../src/services/platformServices';
import { createFakePlatform, type FakePlatform } from '../fakes/fakePlatform';
import type { Simulator } from '../playback/simulator';

const browserStorage: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

async function pickFile(): Promise<PickedFile | null> {
  const file = await chooseFile();
  return file && { name: file.name, sizeBytes: file.size, readText: () => file.text() };
}

/** The fakes, with the browser's storage, file chooser and canvas where they make one usable. */
export function createBrowserPlatform(database: SqlDatabase, simulator: Simulator): FakePlatform {
  const platform = createFakePlatform(database, browserStorage);
  return {
    ...platform,
    location: simulator.location,
    clock: simulator.clock,
    files: {
      pickFile,
      writeTemporaryFile: async (fileName, text) =>
        `${URL.createObjectURL(new Blob([text]))}#${encodeURIComponent(fileName)}`,
    },
    sharing: {
      ...platform.sharing,
      captureView: (view, sizePx) => captureRef(view, { ...sizePx, result: 'data-uri' }),
    },
    crashReporter: { reportError: (error) => console.warn('Reported error:', error) },
  };
}
