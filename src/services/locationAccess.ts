import type { PlatformServices } from './platformServices';

const BACKGROUND_REQUESTED_FLAG = 'backgroundLocationRequested';

type LocationPorts = Pick<PlatformServices, 'location' | 'flags'>;

export type LocationProblem =
  'servicesDisabled' | 'foregroundDenied' | 'approximate' | 'backgroundDenied';

/** `needsForeground` and `needsBackground` mean that the app can still ask for the permission. */
export type LocationReadiness = 'ready' | 'needsForeground' | 'needsBackground' | LocationProblem;

export function isLocationProblem(readiness: LocationReadiness): readiness is LocationProblem {
  return (
    readiness !== 'ready' && readiness !== 'needsForeground' && readiness !== 'needsBackground'
  );
}

export async function getLocationReadiness({
  location,
  flags,
}: LocationPorts): Promise<LocationReadiness> {
  const access = await location.getAccess();
  if (!access.areServicesEnabled) return 'servicesDisabled';
  if (access.foreground === 'undetermined') return 'needsForeground';
  if (access.foreground === 'denied') return 'foregroundDenied';
  if (!access.isPrecise) return 'approximate';
  if (access.background === 'granted') return 'ready';

  // After a restart, iOS reports a refused background permission as undetermined.
  const wasRequested = (await flags.getItem(BACKGROUND_REQUESTED_FLAG)) !== null;
  return access.background === 'denied' || wasRequested ? 'backgroundDenied' : 'needsBackground';
}

/** Requests the foreground permission, then the background one if `confirmDisclosure` agrees. */
export async function requestLocationAccess(
  ports: LocationPorts,
  confirmDisclosure: () => Promise<boolean>,
): Promise<LocationReadiness> {
  const { location, flags } = ports;
  if ((await getLocationReadiness(ports)) === 'needsForeground') {
    // An expired "Allow Once" resets both permissions.
    await flags.removeItem(BACKGROUND_REQUESTED_FLAG);
    await location.requestForegroundPermission();
  }
  if ((await getLocationReadiness(ports)) === 'needsBackground' && (await confirmDisclosure())) {
    await location.requestBackgroundPermission();
    await flags.setItem(BACKGROUND_REQUESTED_FLAG, 'true');
  }
  return getLocationReadiness(ports);
}
