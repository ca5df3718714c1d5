import { hasErrorCode } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../useApiQuery';

/** Falls back to a generic label while the name is loading or the app is offline. */
export function useTournamentName(tournamentId: string | null): string | undefined {
  const { t } = useTranslation('tournaments');
  const { data, error } = useApiQuery(
    'getTournament',
    { params: { tournamentId: tournamentId ?? '' } },
    { enabled: tournamentId !== null, staleTime: Infinity, retryOnMount: false },
  );
  if (tournamentId === null) return undefined;
  if (hasErrorCode(error, 'not_found')) return t('link.gone');
  return data?.name ?? t('link.linked');
}
