import { listBracketRounds } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Sheet, Stack } from '../../ui';
import { BracketView } from './BracketView';
import type { LiveDivisionProps } from './liveProps';
import { MatchCard } from './MatchCard';
import { RoundButtons } from './RoundButtons';

export function BracketTab(props: LiveDivisionProps): ReactElement {
  const { name, draw } = props.division;
  const { t } = useTranslation('tournaments');
  const rounds = listBracketRounds(draw);
  const firstUnfinishedMatch = draw.matches.find(
    ({ round, score }) => rounds.includes(round) && !score,
  );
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
    <Stack gap="none" grow>
      <BracketView
        key={firstRound}
        {...props}
        firstRound={firstRound}
        onOpenMatch={({ number }) => setOpenMatchNumber(number)}
      />
      <RoundButtons rounds={rounds} value={firstRound} onChange={setSelectedRound} />
      <Sheet title={name} open={openMatch !== undefined} onClose={() => setOpenMatchNumber(null)}>
        {openMatch && <MatchCard {...props} match={openMatch} />}
      </Sheet>
    </Stack>
  );
}
