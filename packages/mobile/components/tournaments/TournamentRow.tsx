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
  const regionName = region && prefectureName(region, format.language);
  const kindNames = kinds.map((kind) => words.kinds[kind]).join(' · ');
  return (
    <ListRow
      leading={<TournamentDayTile date={date} muted={phase === 'past'} />}
      title={name}
      subtitle={[format.day(date), regionName].filter(Boolean).join(' · ')}
      chevron={false}
      onPress={() => router.push(`/tournaments/${id}`)}
    >
      {[venueName, kindNames].filter(Boolean).map((line) => (
        <Text key={line} variant="small" tone="secondary">
          {line}
        </Text>
      ))}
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
