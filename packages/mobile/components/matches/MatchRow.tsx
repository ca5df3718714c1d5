import { matchOutcome, type MatchOutcome, type RecordOf } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/palettes';
import { space } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { LinkedTournament } from '../tournaments/LinkedTournament';
import { ListRow, Row, Tag, Text } from '../ui';

export const outcomeTones: Record<MatchOutcome, Tone> = {
  won: 'good',
  lost: 'danger',
  drawn: 'neutral',
};

export function MatchRow({ match }: { match: RecordOf<'match'> }): ReactElement {
  const { t } = useTranslation('matches');
  const { shortDay } = useFormat();
  const { opponents, partner, scores } = match;
  const outcome = matchOutcome(scores);
  const kind = t(`kinds.${match.kind}`);
  return (
    <ListRow
      icon={match.kind === 'singles' ? 'account-outline' : 'account-multiple-outline'}
      tone="neutral"
      title={opponents ? t('versus', { opponents }) : kind}
      subtitle={`${shortDay(match.date)} · ${partner ? t('with', { partner }) : kind}`}
      chevron={false}
      onPress={() => router.push(`/matches/${match.id}`)}
    >
      {match.tournamentId !== null && <LinkedTournament tournamentId={match.tournamentId} />}
      {outcome && (
        <Row wrap style={{ marginTop: space.xs }}>
          <Tag label={t(`outcomes.${outcome}`)} tone={outcomeTones[outcome]} />
          <Text variant="label" digits>
            {scores.map((game) => game.join('–')).join(', ')}
          </Text>
        </Row>
      )}
    </ListRow>
  );
}
