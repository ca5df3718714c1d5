import type { ReactElement } from 'react';
import { useTournamentName } from '../../hooks/tournaments/useTournamentName';
import { Icon, Row, Text } from '../ui';

export function LinkedTournament({ tournamentId }: { tournamentId: string }): ReactElement {
  const name = useTournamentName(tournamentId);
  return (
    <Row gap="xs">
      <Icon name="trophy-outline" size={16} />
      <Text variant="small" tone="secondary" numberOfLines={1}>
        {name}
      </Text>
    </Row>
  );
}
