import { ApiError } from '@hanekumi/shared';
import { CancelledError } from '@tanstack/react-query';
import { NetworkError } from './api/backend';
import { reportCrash } from './crashReports';

/** A failed call is retried at the next sync moment; closing a session cancels its queries. */
const EXPECTED_ERRORS = [NetworkError, ApiError, CancelledError];

/** Runs `work` without awaiting it, and reports an unexpected rejection as a crash. */
export function inBackground(work: Promise<unknown>): void {
  work.catch((error: Error) => {
    if (!EXPECTED_ERRORS.some((errorClass) => error instanceof errorClass)) reportCrash(error);
  });
}
