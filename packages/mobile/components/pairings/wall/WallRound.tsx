import type { CourtView, PairingParticipant, RoundView } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNames } from '../../../services/pairings/planText';
import { Grid, Row, Stack, Tag, Text } from '../../ui';
import { calculateWallLayout } from './wallLayout';

interface WallRoundProps {
  round: RoundView;
  isCurrent: boolean;
  width: number;
  height: number;
}

/** Reserved for the heading and the resting players. */
const RESERVED_HEIGHT = 120;
const MAX_RESTING_FONT_SIZE = 26;

function WallCourt(props: {
  court: CourtView;
  fontSize: number;
  isCurrent: boolean;
}): ReactElement {
  const { court, fontSize, isCurrent } = props;
  const { t } = useTranslation('pairings');
  const tone = isCurrent ? 'courtLine' : 'text';
  const renderTeam = (team: PairingParticipant[]): ReactElement => (
    <Stack grow style={{ gap: fontSize * 0.15 }}>
      {team.map(({ id, name }) => (
        <Text
          key={id}
          variant="heading"
          size={fontSize}
          tone={tone}
          align="center"
          numberOfLines={2}
        >
          {name}
        </Text>
      ))}
    </Stack>
  );
  return (
    <Row
      gap="xs"
      rounded="card"
      background={isCurrent ? 'court' : 'neutralTint'}
      style={{ flexGrow: 1, padding: fontSize * 0.35 }}
    >
      <Text
        aria-label={t('court', { court: court.courtNumber })}
        role="heading"
        aria-level={3}
        variant="numeral"
        size={Math.round(fontSize * 1.4)}
        tone={isCurrent ? 'courtMark' : 'brand'}
        align="center"
        style={{ width: fontSize * 2 }}
      >
        {court.courtNumber}
      </Text>
      {renderTeam(court.teams[0])}
      <Stack
        accessible
        role="img"
        aria-label={t('net')}
        background={isCurrent ? 'courtLine' : 'outline'}
        style={{ width: 2, alignSelf: 'stretch' }}
      />
      {renderTeam(court.teams[1])}
    </Row>
  );
}

/** One round, in the largest type that fits `width` × `height`. */
export function WallRound({ round, isCurrent, width, height }: WallRoundProps): ReactElement {
  const { t } = useTranslation('pairings');
  const { roundNumber, courts, resting } = round;
  const { columnCount, fontSize } = calculateWallLayout(
    width,
    height - RESERVED_HEIGHT,
    courts.length,
  );
  return (
    <Stack testID={isCurrent ? 'wall-current' : 'wall-next'} gap="sm" style={{ width }}>
      <Row gap="md">
        <Text variant="display" role="heading" aria-level={2}>
          {t('round', { round: roundNumber })}
        </Text>
        <Tag
          solid
          tone={isCurrent ? 'brand' : 'neutral'}
          label={t(isCurrent ? 'status.current' : 'status.next')}
        />
      </Row>
      <Grid columns={columnCount} gap={columnCount > 1 ? 'xs' : 'sm'}>
        {courts.map((court) => (
          <WallCourt
            key={court.courtNumber}
            court={court}
            fontSize={fontSize}
            isCurrent={isCurrent}
          />
        ))}
      </Grid>
      {resting.length > 0 && (
        <Stack gap="xs" padding="md" rounded="card" background="cautionTint">
          <Text variant="label" tone="caution">
            {t('resting')}
          </Text>
          <Text variant="strong" size={Math.min(fontSize, MAX_RESTING_FONT_SIZE)}>
            {formatNames(resting)}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}
