import { filterRuns, requireFound, type FakeRider, type FakeRun, type FakeState } from './state';
import type { components } from '../../src/api/schema';
import type { Profile, PublicRun, Rider } from '../../src/api/types';

export function buildProfile({ followedUids, blockedUids, ...fields }: FakeRider): Profile {
  return { ...fields, following: [...followedUids] };
}

export function buildRider(state: FakeState, viewer: FakeRider, rider: FakeRider): Rider {
  return {
    uid: rider.uid,
    displayName: rider.displayName ?? '',
    runCount: filterRuns(state, (run) => run.owner === rider).length,
    isFollowing: viewer.followedUids.has(rider.uid),
  };
}

export function buildPublicRun({ owner, track, clientRunId, ...fields }: FakeRun): PublicRun {
  return { ...fields, ownerUid: owner.uid, ownerName: owner.displayName ?? '' };
}

/** A spot is derived from its runs, so it disappears with the last one. */
export function buildSpot(state: FakeState, spotId: string): components['schemas']['SpotSummary'] {
  const runs = filterRuns(state, (run) => run.spotId === spotId);
  const { spotName, countryCode, countryName, lat, lng, thumbnail } = requireFound(runs[0], 'spot');
  return {
    id: spotId,
    name: spotName,
    countryCode,
    countryName,
    lat,
    lng,
    thumbnail,
    runCount: runs.length,
    bestTimeS: Math.min(...runs.map((run) => run.movingTimeS)),
    bestSpeedMps: Math.max(...runs.map((run) => run.maxSpeedMps)),
  };
}
