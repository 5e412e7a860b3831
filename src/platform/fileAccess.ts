import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { FileAccess } from '../services/platformServices';

export const fileAccess: FileAccess = {
  async pickFile() {
    // No MIME filter: storage providers disagree on the type of GPX and would grey the file out.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;

    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    return { name, sizeBytes: file.size, readText: () => file.text() };
  },

  async writeTemporaryFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },
};
