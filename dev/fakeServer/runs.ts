import { encode } from '@googlemaps/polyline-codec';

import { findCity } from './cities';
import { rankRuns } from './leaderboards';
import { publishRunChange } from './live';
import { buildPublicRun, buildRider, buildSpot } from './responses';
import {
  filterRuns,
  isVisibleTo,
  normalizeName,
  requireFound,
  validateText,
  type FakeRider,
  type FakeRun,
  type FakeState,
} from './state';
import { ApiError } from '../../src/api/apiError';
import type {
  LeaderboardMetric,
  PublicRun,
  PublicRunDetail,
  RunUpload,
  Upload,
} from '../../src/api/types';
import { computeDistanceM } from '../../src/domain/geo';
import { TEXT_LIMITS } from '../../src/domain/limits';
import { computeRunSummary } from '../../src/domain/runSummary';
import { createThumbnail } from '../../src/domain/thumbnail';

const SPOT_RADIUS_M = 25_000;

function createRun(state: FakeState, owner: FakeRider, upload: RunUpload): FakeRun {
  const { points } = upload.track;
  if (points.length < 2) throw new ApiError('invalid_track', 'The track needs at least 2 points.');

  const [{ lat, lng, t }] = points;
  const { name: cityName, ...country } = findCity({ lat, lng });
  const spotName = upload.spotName ?? cityName ?? 'Unnamed spot';
  const runAtSpot = filterRuns(state, (run) => run.countryCode === country.countryCode)
    .filter((run) => normalizeName(run.spotName) === normalizeName(spotName))
    .find((run) => computeDistanceM(run, { lat, lng }) <= SPOT_RADIUS_M);
  const remoteId = crypto.randomUUID();
  return {
    ...upload,
    ...country,
    ...computeRunSummary(points),
    remoteId,
    owner,
    name: validateText('name', upload.name, TEXT_LIMITS.runName),
    spotId: runAtSpot?.spotId ?? crypto.randomUUID(),
    spotName: runAtSpot?.spotName ?? spotName,
    lat,
    lng,
    startedAt: new Date(t).toISOString(),
    uploadedAt: new Date().toISOString(),
    thumbnail: encode(createThumbnail(points)),
    trackUrl: `/runs/${remoteId}/track`,
  };
}

function findUpload(state: FakeState, owner: FakeRider, clientRunId: string): FakeRun | undefined {
  return filterRuns(state, (run) => run.owner === owner && run.clientRunId === clientRunId).at(0);
}

export function getVisibleRun(state: FakeState, viewer: FakeRider, remoteId: string): FakeRun {
  const run = state.runs.get(remoteId);
  return requireFound(run && isVisibleTo(viewer, run.owner) ? run : undefined, 'run');
}

export function getRun(state: FakeState, viewer: FakeRider, remoteId: string): PublicRunDetail {
  const run = getVisibleRun(state, viewer, remoteId);

  function getRank(by: LeaderboardMetric): number {
    const entries = rankRuns(state, viewer, run.spotId, { by });
    return entries.findIndex((entry) => entry.run.remoteId === remoteId) + 1;
  }

  return {
    run: buildPublicRun(run),
    owner: buildRider(state, viewer, run.owner),
    spot: buildSpot(state, run.spotId),
    speedRank: getRank('speed'),
    timeRank: getRank('time'),
  };
}

export function uploadRun(state: FakeState, owner: FakeRider, upload: RunUpload): PublicRunDetail {
  if (owner.displayName === null) {
    throw new ApiError('display_name_required', 'Choose a display name before you upload.');
  }
  const run = findUpload(state, owner, upload.clientRunId) ?? createRun(state, owner, upload);
  state.runs.set(run.remoteId, run);
  publishRunChange(state, run);
  return getRun(state, owner, run.remoteId);
}

export function listUploads(state: FakeState, owner: FakeRider): Upload[] {
  return filterRuns(state, (run) => run.owner === owner)
    .map((run) => ({ ...buildPublicRun(run), clientRunId: run.clientRunId }))
    .reverse();
}

export function listFeed(state: FakeState, viewer: FakeRider): PublicRun[] {
  return filterRuns(state, (run) => viewer.followedUids.has(run.owner.uid))
    .map(buildPublicRun)
    .reverse();
}

export function removeRun(state: FakeState, run: FakeRun): void {
  state.runs.delete(run.remoteId);
  publishRunChange(state, run);
}

export function deleteRun(state: FakeState, viewer: FakeRider, remoteId: string): void {
  const run = requireFound(state.runs.get(remoteId), 'run');
  if (run.owner !== viewer) throw new ApiError('forbidden', 'Only the owner can delete this run.');
  removeRun(state, run);
}

export function deleteUpload(state: FakeState, owner: FakeRider, clientRunId: string): void {
  const run = findUpload(state, owner, clientRunId);
  if (run) removeRun(state, run);
}
