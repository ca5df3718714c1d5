import type { TournamentSummary } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';

const PHASE_TONES = {
  open: 'good',
  upcoming: 'neutral',
  today: 'caution',
  past: 'neutral',
} as const;

export function PhaseTag({ tournament }: { tournament: TournamentSummary }): ReactElement {
  const { t } = useTranslation('tournaments');
  const { phase, live } = tournament;
  if (phase === 'today' && live) {
    return <Tag label={t('liveNow')} icon="access-point" tone="caution" solid />;
  }
  return <Tag label={t(`phases.${phase}`)} tone={PHASE_TONES[phase]} />;
}
