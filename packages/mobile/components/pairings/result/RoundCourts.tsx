import { getRoundView, type PairingSession } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Grid, Icon, Row, Text } from '../../ui';
import { MIN_TILE_WIDTH } from '../PlayerTile';
import { CourtCard, type RenderPlayer } from './CourtCard';
import { RecordMatchButton } from './RecordMatchButton';

const MIN_COURT_WIDTH = 330;

interface RoundCourtsProps {
  session: PairingSession;
  roundIndex: number;
  renderPlayer: RenderPlayer;
}

/** A round's courts, followed by its resting players. */
export function RoundCourts({ session, roundIndex, renderPlayer }: RoundCourtsProps): ReactElement {
  const { t } = useTranslation('pairings');
  const { courts, resting } = getRoundView(session, roundIndex);
  return (
    <>
      <Grid
        columns={Math.min(3, Math.max(2, courts.length))}
        minItemWidth={MIN_COURT_WIDTH}
        gap="sm"
      >
        {courts.map((court) => (
          <CourtCard
            key={court.courtNumber}
            court={court}
            renderPlayer={renderPlayer}
            action={<RecordMatchButton session={session} court={court} />}
          />
        ))}
      </Grid>
      {resting.length > 0 && (
        <Card testID="resting" dashed gap="sm" padding="md">
          <Row>
            <Icon name="seat-outline" size={20} tone="caution" />
            <Text variant="subheading" role="heading" aria-level={3}>
              {t('resting')}
            </Text>
            <Text tone="secondary">{t('playerCount', { count: resting.length })}</Text>
          </Row>
          <Grid columns={6} minItemWidth={MIN_TILE_WIDTH} gap="sm">
            {resting.map(renderPlayer)}
          </Grid>
        </Card>
      )}
    </>
  );
}
