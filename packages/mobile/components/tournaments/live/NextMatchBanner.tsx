import { countMatchesAhead, liveMatchLabel, nextMatchOf, sideLabel } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawWords } from '../../../hooks/tournaments/useDrawWords';
import { useFormat } from '../../../hooks/useFormat';
import { Row, Stack, Text } from '../../ui';
import { BANNER_MARGINS, BANNER_MAX_FONT_SCALE } from './bannerLayout';
import type { LiveDivisionsProps } from './liveProps';

export function NextMatchBanner({
  divisions,
  ownEntrantIds,
}: LiveDivisionsProps): ReactElement | null {
  const { t } = useTranslation('tournaments');
  const { language } = useFormat();
  const words = useDrawWords();
  const next = nextMatchOf(divisions, ownEntrantIds);
  if (!next) return null;

  const { division, match } = next;
  const [upperSide, lowerSide] = match.sides;
  const opponentSide = ownEntrantIds.includes(upperSide.entrantId ?? '') ? lowerSide : upperSide;
  const isPlaying = match.status === 'playing';
  const textProps = {
    tone: isPlaying ? 'onSolid' : 'text',
    maxFontSizeMultiplier: BANNER_MAX_FONT_SCALE,
  } as const;

  function getStatusLabel(): string {
    if (isPlaying) return words.court(match.court);
    const count = countMatchesAhead(divisions, match);
    return count === 0 ? t('live.upNext') : t('live.ahead', { count });
  }

  return (
    <Stack
      testID="next-match"
      accessible
      aria-live="polite"
      gap="none"
      padding="md"
      rounded="card"
      background={isPlaying ? 'brand' : 'brandTint'}
      style={BANNER_MARGINS}
    >
      <Row justify="space-between">
        <Text {...textProps} variant="label">
          {t(isPlaying ? 'live.myTurn' : 'live.myNext')}
        </Text>
        <Text {...textProps} variant="subheading" tone={isPlaying ? 'onSolid' : 'brand'}>
          {getStatusLabel()}
        </Text>
      </Row>
      <Text {...textProps} variant="strong" numberOfLines={2}>
        {t('live.against', { opponent: sideLabel(division, opponentSide, language) })}
      </Text>
      <Text {...textProps} variant="small" numberOfLines={1}>
        {liveMatchLabel(match, language)} · {division.name}
      </Text>
    </Stack>
  );
}
