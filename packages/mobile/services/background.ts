import { ApiError } from '@hanekumi/shared';
import { NetworkError } from './api/backend';
import { reportCrash } from './crashReports';

/**
 * Lets work run that nobody waits for. A failed call is left to the next sync moment; any other
 * failure is a defect, and is reported.
 */
export function inBackground(work: Promise<unknown>): void {
  work.catch((error: Error) => {
    if (!(error instanceof NetworkError || error instanceof ApiError)) reportCrash(error);
  });
}
