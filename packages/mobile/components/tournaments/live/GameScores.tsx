import { gamesFromSide, type LiveMatch, type ScoreSide } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { typography } from '../../../constants/tokens';
import { useFontScale } from '../../../hooks/useFontScale';
import { Row, Text } from '../../ui';

/** The width of two digits and a gap, as a multiple of the font size. */
const COLUMN_WIDTH_EM = 1.65;

interface GameScoresProps {
  match: LiveMatch;
  sideIndex: ScoreSide;
  compact?: boolean;
}

/** One side's points in each game. Columns have a fixed width, so the two sides' rows align. */
export function GameScores({ match, sideIndex, compact }: GameScoresProps): ReactElement {
  const fontScale = useFontScale();
  const leadingVariant = compact ? 'label' : 'strong';
  const trailingVariant = compact ? 'small' : 'body';
  const width = typography[leadingVariant].fontSize * COLUMN_WIDTH_EM * fontScale;
  return (
    <Row gap="none">
      {gamesFromSide(match, sideIndex).map(([points, opponentPoints], gameIndex) => (
        <Text
          key={gameIndex}
          variant={points > opponentPoints ? leadingVariant : trailingVariant}
          tone={points > opponentPoints ? 'text' : 'secondary'}
          align="right"
          digits
          style={{ width }}
        >
          {points}
        </Text>
      ))}
    </Row>
  );
}
