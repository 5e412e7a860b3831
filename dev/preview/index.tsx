import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { createPreview } from './preview';
import { PreviewControls } from './PreviewControls';
import { WideLayout } from './WideLayout';
import { App } from '../../App';
import { CompactLayout } from '../playback/CompactLayout';

const WIDE_LAYOUT_MIN_WIDTH = 900;

const parameters = new URLSearchParams(window.location.search);
const phoneSize = {
  width: Number(parameters.get('width') ?? 390),
  height: Number(parameters.get('height') ?? 844),
};
const previewPromise = createPreview(parameters);

function PreviewRoot(): ReactElement {
  const preview = use(previewPromise);
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
  const layoutProps = {
    simulator: preview.simulator,
    extraControls: <PreviewControls {...preview} />,
    children: <App services={preview.services} />,
  };
  return isWide ? (
    <WideLayout {...layoutProps} phoneSize={phoneSize} />
  ) : (
    <CompactLayout {...layoutProps} />
  );
}

registerRootComponent(PreviewRoot);
