import { buildRider } from './responses';
import { isVisibleTo, normalizeName, requireFound, type FakeRider, type FakeState } from './state';
import { ApiError } from '../../src/api/apiError';
import type { Rider } from '../../src/api/types';

const MIN_SUBSTRING_LENGTH = 3;

function getOtherRider(state: FakeState, viewer: FakeRider, uid: string): FakeRider {
  if (uid === viewer.uid) {
    throw new ApiError('forbidden', "You can't do that with your own account.");
  }
  return requireFound(state.riders.get(uid), 'rider');
}

function listRiders(
  state: FakeState,
  viewer: FakeRider,
  predicate: (rider: FakeRider) => boolean,
): Rider[] {
  return [...state.riders.values()]
    .filter(predicate)
    .map((rider) => buildRider(state, viewer, rider))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

export function listRidersByUid(state: FakeState, viewer: FakeRider, uids: Set<string>): Rider[] {
  return listRiders(state, viewer, (rider) => uids.has(rider.uid));
}

export function searchRiders(state: FakeState, viewer: FakeRider, text: string): Rider[] {
  const term = normalizeName(text);
  return listRiders(state, viewer, (rider) => {
    const name = normalizeName(rider.displayName ?? '');
    const isMatch =
      term.length < MIN_SUBSTRING_LENGTH ? name.startsWith(term) : name.includes(term);
    return isMatch && rider !== viewer && isVisibleTo(viewer, rider);
  });
}

export function followRider(state: FakeState, viewer: FakeRider, uid: string): void {
  const rider = getOtherRider(state, viewer, uid);
  requireFound(isVisibleTo(viewer, rider) ? rider : undefined, 'rider');
  viewer.followedUids.add(uid);
}

export function blockRider(state: FakeState, viewer: FakeRider, uid: string): void {
  getOtherRider(state, viewer, uid).followedUids.delete(viewer.uid);
  viewer.followedUids.delete(uid);
  viewer.blockedUids.add(uid);
}
