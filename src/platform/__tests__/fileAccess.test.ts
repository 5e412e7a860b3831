import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { fileAccess } from '../fileAccess';

jest.mock('expo-document-picker');

describe('fileAccess', () => {
  it('returns null when the rider cancels the picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileAccess.pickFile()).toBeNull();
  });

  it('measures a picked file whose provider reports no size', async () => {
    const uri = await fileAccess.writeTemporaryFile('copy.gpx', '<gpx/>');
    const assets = [{ name: 'ride.gpx', uri, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await fileAccess.pickFile()).toMatchObject({ name: 'ride.gpx', sizeBytes: 6 });
  });

  it('replaces an earlier temporary file of the same name', async () => {
    await fileAccess.writeTemporaryFile('run.gpx', 'first export');

    const uri = await fileAccess.writeTemporaryFile('run.gpx', 'second');

    expect(await new File(uri).text()).toBe('second');
  });
});
