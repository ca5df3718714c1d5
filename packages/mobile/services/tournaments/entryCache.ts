import { refreshQueries } from '../api/queries';

export function refreshEntries(): Promise<void> {
  return refreshQueries('getTournament', 'listMyEntries');
}
