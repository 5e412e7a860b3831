import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Fix } from '../../domain/run';
import { crashReporter } from '../crashReporter';
import { createLocationConverter } from './locationConverter';

/** The OS persists registrations under this name, so it must stay the same across releases. */
export const LOCATION_TASK_NAME = 'dropline-location';

interface LocationTaskData {
  locations?: LocationObject[];
}

/** Call it at module scope of the entry file: an event for an undefined task unregisters it. */
export function defineLocationTask(handleFixes: (fixes: Fix[]) => void): void {
  const convertLocations = createLocationConverter();

  defineTask<LocationTaskData | null>(LOCATION_TASK_NAME, async ({ data }) => {
    // iOS sends errors as events without locations. Most are transient, so the run continues.
    if (!data?.locations) return;
    try {
      handleFixes(convertLocations(data.locations));
    } catch (error) {
      crashReporter.reportError(error);
    }
  });
}
