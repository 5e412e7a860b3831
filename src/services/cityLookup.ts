import type { QueryClient } from '@tanstack/react-query';
import { group } from 'd3-array';

import { invalidateLocalRuns } from './queryClient';
import type { Api } from '../api/api';
import { roundDegrees } from '../api/roundDegrees';
import type { City } from '../api/types';
import type { Repositories } from '../database/repositories';
import type { RunStartPosition } from '../database/runCityQueries';
import type { Coordinate } from '../domain/geo';
import { createSerialExecutor } from '../utils/serialExecutor';

/** The server allows 120 lookups a minute from one address. */
export const CITY_REQUEST_INTERVAL_MS = 1000;

export interface CityLookup {
  lookUpRun(start: RunStartPosition): Promise<void>;
  /** Names every run that has no city, newest first. Rejects at the first failed request. */
  lookUpAllRuns(signal: AbortSignal): Promise<void>;
}

interface Dependencies {
  api: Api;
  repositories: Repositories;
  queryClient: QueryClient;
}

/** Equal for positions that the server receives as the same coordinates. */
function getCellKey({ lat, lng }: Coordinate): string {
  return `${roundDegrees(lat)},${roundDegrees(lng)}`;
}

function waitForRequestInterval(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, CITY_REQUEST_INTERVAL_MS));
}

export function createCityLookup({ api, repositories, queryClient }: Dependencies): CityLookup {
  const executeSerially = createSerialExecutor();

  function requestCity(position: Coordinate): Promise<City> {
    const city = executeSerially(() => api.getCity(position));
    void executeSerially(waitForRequestInterval);
    return city;
  }

  async function lookUpCell(starts: RunStartPosition[]): Promise<void> {
    const { name: spotName, countryCode } = await queryClient.fetchQuery({
      queryKey: ['city', getCellKey(starts[0])],
      queryFn: () => requestCity(starts[0]),
      staleTime: Infinity,
    });
    if (spotName === null) return;

    repositories.runInTransaction(() => {
      for (const { runId } of starts) {
        repositories.runs.setLookedUpSpot(runId, { spotName, countryCode });
      }
    });
    invalidateLocalRuns(queryClient);
  }

  return {
    lookUpRun: (start) => lookUpCell([start]),

    async lookUpAllRuns(signal) {
      const startsByCell = group(repositories.runCities.listRunsWithoutCity(), getCellKey);
      for (const starts of startsByCell.values()) {
        if (signal.aborted) return;
        await lookUpCell(starts);
      }
    },
  };
}
