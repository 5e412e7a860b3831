import type { UseMutationResult } from '@tanstack/react-query';

import { useExportMutation } from './useExportMutation';
import type { StoredRun } from '../../database/runTypes';
import { useServices } from '../../hooks/useServices';
import { exportRun, GPX_MIME_TYPE } from '../../services/gpx/gpxExport';

/** Opens the share sheet with one run as a GPX file. */
export function useExportRun(): UseMutationResult<void, Error, StoredRun> {
  const services = useServices();
  return useExportMutation(async (run: StoredRun) => {
    await services.sharing.shareFile(await exportRun(services, run), GPX_MIME_TYPE);
  });
}
