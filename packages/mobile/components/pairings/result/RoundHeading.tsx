import type { PairingSession } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAssignment } from '../../../services/pairings/planText';
import { useAccount } from '../../../store/session';
import { Row, Stack, Tag, Text } from '../../ui';

interface RoundHeadingProps {
  session: PairingSession;
  roundIndex: number;
  canSwap: boolean;
}

export function RoundHeading({ session, roundIndex, canSwap }: RoundHeadingProps): ReactElement {
  const { t } = useTranslation('pairings');
  const { id: userId } = useAccount();
  const { rounds, playedRounds, participants } = session;
  const isParticipant = participants.some(({ id }) => id === userId);
  return (
    <Stack gap="none">
      <Row wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('roundOf', { round: roundIndex + 1, rounds })}
        </Text>
        {roundIndex < playedRounds && <Tag icon="check" label={t('status.played')} />}
        {roundIndex === playedRounds && <Tag tone="brand" label={t('status.current')} />}
      </Row>
      {canSwap && (
        <Text variant="small" tone="secondary">
          {t('swap.hint')}
        </Text>
      )}
      {!canSwap && isParticipant && (
        <Text variant="strong" tone="brand">
          {formatAssignment(session, roundIndex, userId)}
        </Text>
      )}
    </Stack>
  );
}
