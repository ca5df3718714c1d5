import { unmetWishes, type PairingNight } from '@hanekumi/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRoundRanges } from '../../../services/pairings/planText';
import { Notice } from '../../ui';

interface UnmetWishNoticesProps {
  night: PairingNight;
  /** Limits the notices to those that affect this round. */
  roundIndex?: number;
}

export function UnmetWishNotices({ night, roundIndex }: UnmetWishNoticesProps): ReactElement[] {
  const { t } = useTranslation('pairings');
  const wishes = useMemo(() => unmetWishes(night), [night]);
  return wishes
    .filter(({ rounds }) => roundIndex === undefined || rounds.includes(roundIndex))
    .map(({ kind, rounds }) => (
      <Notice
        key={kind}
        tone="caution"
        message={t(`unmet.${kind}`, {
          rounds: t('roundList', { count: rounds.length, rounds: formatRoundRanges(rounds) }),
        })}
      />
    ));
}
