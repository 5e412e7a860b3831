import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { advanceTime, openRunDetail, pressButton } from '../../../../dev/testing/interactions';
import { buildNewRun } from '../../../../dev/testing/newRuns';
import { renderAppWithRuns } from '../../../../dev/testing/renderAppWithRuns';
import type { CapturableMapProps } from '../../../components/map/types';

const SHARED_PNG = { type: 'share', uri: 'file:///cache/1080x1350.png', mimeType: 'image/png' };

function FailingMap({ onCaptureError }: CapturableMapProps) {
  useEffect(onCaptureError, [onCaptureError]);
  return null;
}

async function pressShareScreenshot() {
  await openRunDetail('run-1');
  await pressButton('Share Screenshot');
  await advanceTime(2000);
}

describe('ShareRunScreen', () => {
  it('opens the share sheet once with a PNG of the card (acceptance check 12)', async () => {
    const { platform } = await renderAppWithRuns(buildNewRun('run-1'));

    await pressShareScreenshot();

    expect(platform.getEvents('share')).toEqual([SHARED_PNG]);
  });

  it.each([
    ['the build has no Maps key', null],
    ['the map snapshot fails', FailingMap],
  ])('shares the route plot when %s', async (_condition, CapturableMapView) => {
    const { platform, services } = await renderAppWithRuns(buildNewRun('run-1'));
    services.CapturableMapView = CapturableMapView;

    await pressShareScreenshot();

    expect(platform.getEvents('share')).toEqual([SHARED_PNG]);
  });

  it('draws the card without the system font scale', async () => {
    await renderAppWithRuns(buildNewRun('run-1'));

    await pressShareScreenshot();

    expect(screen.getByText('Top speed')).toHaveProp('allowFontScaling', false);
  });

  it('shows an error when the capture fails', async () => {
    const { platform } = await renderAppWithRuns(buildNewRun('run-1'));
    jest.spyOn(platform.sharing, 'captureView').mockRejectedValue(new Error('Capture failed'));

    await pressShareScreenshot();

    expect(screen.getByText('Couldn’t create the picture. Try again.')).toBeOnTheScreen();
  });
});
