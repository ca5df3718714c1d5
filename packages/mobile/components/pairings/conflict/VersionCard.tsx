import { getRoundView, isSameLineup, type PairingNight } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { formatGame, formatNames } from '../../../services/pairings/planText';
import { Card, Stack, Text } from '../../ui';

export interface Version {
  title: string;
  session: PairingNight;
  savedAt?: string;
  savedBy?: string | null;
  testID: string;
}

interface VersionCardProps {
  version: Version;
  /** Courts that differ from this version are highlighted. */
  otherNight?: PairingNight;
  roundIndex: number;
}

function VersionLine(props: { label: string; text: string; isChanged?: boolean }): ReactElement {
  const { t } = useTranslation('pairings');
  const { label, text, isChanged } = props;
  return (
    <Stack gap="none" padding="sm" rounded="field" background={isChanged ? 'cautionTint' : 'inset'}>
      <Text variant="tag" tone={isChanged ? 'caution' : 'secondary'}>
        {isChanged ? `${label} · ${t('conflict.differs')}` : label}
      </Text>
      <Text>{text}</Text>
    </Stack>
  );
}

export function VersionCard(props: VersionCardProps): ReactElement {
  const { title, session: night, savedAt, savedBy, testID } = props.version;
  const { otherNight = night, roundIndex } = props;
  const { t } = useTranslation('pairings');
  const format = useFormat();
  const subtitle = savedAt && [savedBy, format.dayTime(savedAt)].filter(Boolean).join(' · ');
  const { courts, resting } = getRoundView(night, roundIndex);
  const hasRound = roundIndex < night.rounds;
  const summary = [
    t('playerCount', { count: night.participants.length }),
    t('courtCount', { count: night.courts }),
    t('conflict.progress', { played: night.playedRounds, rounds: night.rounds }),
  ].join(' · ');

  return (
    <Card testID={testID} gap="sm" padding="md" style={{ flexGrow: 1 }}>
      <Stack gap="none">
        <Text variant="subheading" role="heading" aria-level={3}>
          {title}
        </Text>
        <Text variant="small" tone="secondary">
          {subtitle ? `${subtitle}\n${summary}` : summary}
        </Text>
      </Stack>
      {!hasRound && <Text tone="secondary">{t('conflict.missingRound')}</Text>}
      {courts.map((court, courtIndex) => (
        <VersionLine
          key={court.courtNumber}
          label={t('court', { court: court.courtNumber })}
          text={formatGame(court)}
          isChanged={
            !isSameLineup(
              night.result[roundIndex]?.[courtIndex],
              otherNight.result[roundIndex]?.[courtIndex],
            )
          }
        />
      ))}
      {hasRound && resting.length > 0 && (
        <VersionLine label={t('resting')} text={formatNames(resting)} />
      )}
    </Card>
  );
}
