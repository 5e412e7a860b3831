import { useEffect } from 'react';

import { useServices } from './useServices';
import type { Run } from '../domain/run';
import { reportUnexpectedError } from '../services/reportUnexpectedError';

/** Retries the city lookup of a run when it is opened. */
export function useCityLookup({ id: runId, spotName, countryCode, thumbnail }: Run): void {
  const { cityLookup, crashReporter } = useServices();
  const hasCity = spotName !== null && countryCode !== null;
  const { lat, lng } = thumbnail[0];

  useEffect(() => {
    if (hasCity) return;
    cityLookup
      .lookUpRun({ runId, lat, lng })
      .catch((error) => reportUnexpectedError(crashReporter, error));
  }, [hasCity, runId, lat, lng, cityLookup, crashReporter]);
}
