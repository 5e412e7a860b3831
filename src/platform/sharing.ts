import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '../services/platformServices';

const FILE_SCHEME = 'file://';

export const sharing: Sharing = {
  async captureView(view, sizePx) {
    // iOS takes the size in points and returns a bare path; Android takes pixels and returns a URI.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const path = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: sizePx.width / pixelsPerUnit,
      height: sizePx.height / pixelsPerUnit,
    });
    return path.startsWith(FILE_SCHEME) ? path : FILE_SCHEME + path;
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
