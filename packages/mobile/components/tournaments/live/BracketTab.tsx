import { knockoutRounds, type DrawRound } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../../constants/tokens';
import { useDrawWords } from '../../../hooks/tournaments/useDrawWords';
import { EmptyState, IconButton, Row, Sheet, Text } from '../../ui';
import { BracketView } from './BracketView';
import type { LiveDivisionProps } from './liveProps';
import { MatchCard } from './MatchCard';

interface RoundStepperProps {
  rounds: DrawRound[];
  value: DrawRound;
  onChange: (round: DrawRound | undefined) => void;
}

function RoundStepper({ rounds, value, onChange }: RoundStepperProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const words = useDrawWords();
  const index = rounds.indexOf(value);
  return (
    <Row style={{ paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs }}>
      <IconButton
        icon="chevron-left"
        variant="tinted"
        label={t('live.previousRound')}
        disabled={index === 0}
        onPress={() => onChange(rounds[index - 1])}
      />
      <Text variant="subheading" align="center" aria-live="polite" grow>
        {words.rounds[value]}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="tinted"
        label={t('live.nextRound')}
        disabled={index === rounds.length - 1}
        onPress={() => onChange(rounds[index + 1])}
      />
    </Row>
  );
}

export function BracketTab(props: LiveDivisionProps): ReactElement {
  const { name, draw } = props.division;
  const { t } = useTranslation('tournaments');
  const rounds = knockoutRounds(draw);
  const firstUnfinishedMatch = draw.matches.find(({ league, score }) => !league && !score);
  const [selectedRound, setSelectedRound] = useState(firstUnfinishedMatch?.round);
  const [openMatchNumber, setOpenMatchNumber] = useState<number | null>(null);
  const firstRound = rounds.find((round) => round === selectedRound) ?? rounds[0];
  const openMatch = draw.matches.find(({ number }) => number === openMatchNumber);

  if (!firstRound) {
    return (
      <EmptyState
        icon="tournament"
        title={t('live.noKnockout')}
        message={t('live.noKnockoutHint')}
      />
    );
  }
  return (
    <>
      <RoundStepper rounds={rounds} value={firstRound} onChange={setSelectedRound} />
      <BracketView
        key={firstRound}
        {...props}
        firstRound={firstRound}
        onOpenMatch={({ number }) => setOpenMatchNumber(number)}
      />
      <Sheet title={name} open={openMatch !== undefined} onClose={() => setOpenMatchNumber(null)}>
        {openMatch && <MatchCard {...props} match={openMatch} />}
      </Sheet>
    </>
  );
}
