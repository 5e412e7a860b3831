import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../../App';
import { createPlatformServices } from '../../src/platform/createPlatformServices';
import { createServices } from '../../src/services/services';
import { CompactLayout } from '../playback/CompactLayout';
import { createSimulator } from '../playback/simulator';

const simulator = createSimulator();
const services = createServices({
  ...createPlatformServices(),
  location: simulator.location,
  clock: simulator.clock,
});
simulator.startTicking(services.recording.handleFixes);

function SimulatedRoot(): ReactElement {
  return (
    <CompactLayout simulator={simulator}>
      <App services={services} />
    </CompactLayout>
  );
}

registerRootComponent(SimulatedRoot);
