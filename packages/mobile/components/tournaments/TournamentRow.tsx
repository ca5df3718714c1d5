import { prefectureName, type TournamentSummary } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../constants/tokens';
import { useDrawWords } from '../../hooks/tournaments/useDrawWords';
import { useFormat } from '../../hooks/useFormat';
import { ListRow, Row, Text } from '../ui';
import { PhaseTag } from './PhaseTag';
import { TournamentDayTile } from './TournamentDayTile';

export function TournamentRow({ tournament }: { tournament: TournamentSummary }): ReactElement {
  const { t } = useTranslation('tournaments');
  const format = useFormat();
  const words = useDrawWords();
  const { id, name, date, region, venueName, kinds, phase, deadline } = tournament;
  const location = [region && prefectureName(region, format.language), venueName].filter(Boolean);
  return (
    <ListRow
      leading={<TournamentDayTile date={date} muted={phase === 'past'} />}
      title={name}
      subtitle={[format.day(date), ...kinds.map((kind) => words.kinds[kind])].join(' · ')}
      onPress={() => router.push(`/tournaments/${id}`)}
    >
      {location.length > 0 && (
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {location.join(' · ')}
        </Text>
      )}
      <Row wrap style={{ marginTop: space.xs, rowGap: 0 }}>
        <PhaseTag tournament={tournament} />
        {phase === 'open' && deadline !== null && (
          <Text variant="small" tone="secondary">
            {t('closes', { day: format.shortDay(deadline) })}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
