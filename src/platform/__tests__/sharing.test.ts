import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/card.png') }));

const VIEW = { current: null };
const SIZE_PX = { width: 1080, height: 1350 };

describe('sharing', () => {
  it('requests the capture size in points on iOS and in pixels on Android', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await sharing.captureView(VIEW, SIZE_PX);

    const expectedSize = Platform.OS === 'ios' ? { width: 360, height: 450 } : SIZE_PX;
    expect(captureRef).toHaveBeenCalledWith(VIEW, {
      format: 'png',
      result: 'tmpfile',
      ...expectedSize,
    });
  });

  it.each(['/card.png', 'file:///card.png'])(
    'returns the capture %s as a file URI',
    async (path) => {
      jest.mocked(captureRef).mockResolvedValueOnce(path);

      expect(await sharing.captureView(VIEW, SIZE_PX)).toBe('file:///card.png');
    },
  );

  it('passes the MIME type to the share sheet', async () => {
    await sharing.shareFile('file:///card.png', 'image/png');

    expect(shareAsync).toHaveBeenCalledWith('file:///card.png', { mimeType: 'image/png' });
  });
});
