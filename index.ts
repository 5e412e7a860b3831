import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppLauncher } from './App';
import { crashReporter, startCrashReporter } from './src/platform/crashReporter';
import { createPlatformServices } from './src/platform/createPlatformServices';
import { defineLocationTask } from './src/platform/location/locationTask';
import { createServices, type Services } from './src/services/services';

let services: Services | undefined;

/**
 * The location task and the screens share one instance. It is created on first use, so that a
 * database that failed to open during a background launch is opened again on the next use.
 */
function getServices(): Services {
  services ??= createServices(createPlatformServices());
  return services;
}

defineLocationTask((fixes) => getServices().recording.handleFixes(fixes));
startCrashReporter();
registerRootComponent(() => createElement(AppLauncher, { getServices, crashReporter }));
