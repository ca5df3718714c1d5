import type { CourtView, PairingParticipant, RoundView } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../../constants/tokens';
import { formatNames } from '../../../services/pairings/planText';
import { Grid, Row, Stack, Tag, Text } from '../../ui';
import { calculateWallLayout, type WallLayout } from './wallLayout';

interface WallRoundProps {
  round: RoundView;
  isCurrent: boolean;
  width: number;
  height: number;
}

/** Reserved for the heading and the resting players. */
const RESERVED_HEIGHT = 160;
const MAX_RESTING_FONT_SIZE = 26;

interface WallCourtProps {
  court: CourtView;
  layout: WallLayout;
  isCurrent: boolean;
}

function WallCourt({ court, layout, isCurrent }: WallCourtProps): ReactElement {
  const { fontSize, rowHeight, linesPerName } = layout;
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
          numberOfLines={linesPerName}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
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
      style={{ minHeight: rowHeight - space.sm, padding: fontSize * 0.35 }}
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
  const layout = calculateWallLayout(width, height - RESERVED_HEIGHT, courts.length);
  const { columnCount, fontSize } = layout;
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
          <WallCourt key={court.courtNumber} court={court} layout={layout} isCurrent={isCurrent} />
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
