import {
  hasAnyEntrant,
  layOutBracketSections,
  type BracketMetrics,
  type DrawRound,
  type LiveMatch,
} from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { space } from '../../../constants/tokens';
import { useDrawWords } from '../../../hooks/tournaments/useDrawWords';
import { useIsWideWindow } from '../../../hooks/useIsWideWindow';
import { useFontScale } from '../../../hooks/useFontScale';
import { Row, Text, VirtualList } from '../../ui';
import { BracketSection } from './BracketSection';
import type { LiveDivisionProps } from './liveProps';
import { ROUND_HEADER_HEIGHT } from './RoundButtons';

/** Three rounds are four boxes high, which fits the height of a phone. */
const PHONE_ROUND_COUNT = 3;
const WIDE_ROUND_COUNT = 4;

function getMetrics(fontScale: number): BracketMetrics {
  return {
    boxWidth: Math.round(250 * fontScale),
    boxHeight: Math.round(88 * fontScale),
    columnGap: space.xl,
    rowGap: space.md,
  };
}

interface BracketViewProps extends LiveDivisionProps {
  firstRound: DrawRound;
  onOpenMatch: (match: LiveMatch) => void;
}

/** Scrolls on both axes, and opens at the section that contains the user. */
export function BracketView({ firstRound, ...props }: BracketViewProps): ReactElement {
  const { division, ownEntrantIds } = props;
  const words = useDrawWords();
  const isWide = useIsWideWindow();
  const metrics = getMetrics(useFontScale());
  const roundCount = isWide ? WIDE_ROUND_COUNT : PHONE_ROUND_COUNT;
  const sections = layOutBracketSections(division.draw, metrics, firstRound, roundCount);
  const { width = 0, columns = [] } = sections[0] ?? {};
  // Computed once, so that a new result never moves the scroll position.
  const [ownSectionIndex] = useState(() =>
    sections.findIndex(({ boxes }) =>
      boxes.some(({ match }) => hasAnyEntrant(match, ownEntrantIds)),
    ),
  );

  return (
    <ScrollView horizontal directionalLockEnabled>
      <View style={{ width: width + 2 * space.lg }}>
        <Row gap="xl" style={{ paddingHorizontal: space.lg, height: ROUND_HEADER_HEIGHT }}>
          {columns.map(({ round }) => (
            <Text key={round} variant="subheading" align="center" grow>
              {words.rounds[round]}
            </Text>
          ))}
        </Row>
        <VirtualList
          look="cards"
          items={sections}
          keyOf={({ boxes }) => String(boxes.at(-1)?.match.number)}
          renderItem={(layout) => <BracketSection {...props} layout={layout} metrics={metrics} />}
          initialScrollIndex={ownSectionIndex > 0 ? ownSectionIndex : undefined}
        />
      </View>
    </ScrollView>
  );
}
