import { useState } from 'react';

import { useCancellation } from './useCancellation';
import { GpxError, type GpxProblem } from '../../domain/gpx/gpxError';
import { useServices } from '../../hooks/useServices';
import { previewImport, type ImportPreview } from '../../services/gpx/gpxImport';

type ImportState = { fileName?: string } & (
  | { status: 'idle' }
  | { status: 'reading'; progress: number }
  | { status: 'found'; preview: ImportPreview }
  | { status: 'failed'; problem: GpxProblem }
);

export interface GpxImport {
  state: ImportState;
  /** True from the opening of the file picker until the file is read. */
  isBusy: boolean;
  chooseFile(): Promise<void>;
  cancelReading(): void;
}

export function useGpxImport(): GpxImport {
  const services = useServices();
  const { createSignal, abortSignal } = useCancellation();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const [isBusy, setIsBusy] = useState(false);

  function classifyError(error: unknown): GpxProblem {
    if (error instanceof GpxError) return error.problem;
    services.crashReporter.reportError(error);
    return { code: 'unreadable' };
  }

  async function chooseFile(): Promise<void> {
    const signal = createSignal();
    let fileName: string | undefined;
    setIsBusy(true);
    try {
      const file = await services.files.pickFile();
      if (file === null) return;

      fileName = file.name;
      const onProgress = (progress: number): void =>
        setState({ status: 'reading', fileName, progress });
      onProgress(0);
      const preview = await previewImport(services, file, { onProgress, signal });
      setState(preview ? { status: 'found', fileName, preview } : { status: 'idle' });
    } catch (error) {
      setState({ status: 'failed', fileName, problem: classifyError(error) });
    } finally {
      setIsBusy(false);
    }
  }

  return { state, isBusy, chooseFile, cancelReading: abortSignal };
}
