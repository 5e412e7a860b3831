import type { CrashReporter } from './platformServices';
import { ApiError } from '../api/apiError';

/** A failed call is routine. Any other error is a defect or a storage failure. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof ApiError)) crashReporter.reportError(error);
}
