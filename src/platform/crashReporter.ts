import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from '../services/platformServices';

function removeIdentifiers(event: Event): void {
  event.setUser(undefined, undefined, undefined);
  delete event.device.id;
}

export function startCrashReporter(): void {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (!apiKey) return;
  try {
    Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      // Request and log breadcrumbs would carry coordinates and display names.
      enabledBreadcrumbTypes: ['error', 'state'],
      onError: removeIdentifiers,
    });
  } catch (error) {
    // Bugsnag reads the keychain, which is unavailable until the first unlock after a reboot.
    console.warn('Bugsnag.start failed', error);
  }
}

export const crashReporter: CrashReporter = {
  reportError(error) {
    if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : String(error));
    else console.error(error);
  },
};
