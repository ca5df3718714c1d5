import type { Tournament } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openLink } from '../../services/openLink';
import { OnlineOnly } from '../data/OnlineOnly';
import { Button, Card, Screen, Section, Stack, Text } from '../ui';
import { DivisionCard } from './DivisionCard';
import { TournamentOverview } from './TournamentOverview';

function OrganiserLink({ tournament }: { tournament: Tournament }): ReactElement | null {
  const { t } = useTranslation('tournaments');
  const { entryUrl, inAppEntry, phase } = tournament;
  if (entryUrl === null) return null;

  const link = { icon: 'open-in-new', onPress: () => openLink(entryUrl) } as const;
  if (inAppEntry || phase !== 'open') {
    return <Button {...link} label={t('organiserPage')} variant="outline" />;
  }
  return (
    <Stack gap="sm">
      <Button {...link} label={t('applyOutside')} />
      <Text variant="small" tone="secondary" align="center">
        {t('applyOutsideHint')}
      </Text>
    </Stack>
  );
}

export function TournamentDetail({ tournament }: { tournament: Tournament }): ReactElement {
  const { t } = useTranslation('tournaments');
  const { id, live, phase, divisions, notes } = tournament;
  const hasLiveView = live && (phase === 'today' || divisions.some(({ drawn }) => drawn));
  return (
    <Screen title={t('tournament')}>
      <OnlineOnly>
        <TournamentOverview tournament={tournament} />
        {hasLiveView && (
          <Button
            label={t('followLive')}
            icon="tournament"
            onPress={() => router.push(`/tournaments/${id}/live`)}
          />
        )}
        <OrganiserLink tournament={tournament} />
        {divisions.length > 0 && (
          <Section title={t('divisions')}>
            {divisions.map((division) => (
              <DivisionCard key={division.id} tournament={tournament} division={division} />
            ))}
          </Section>
        )}
        {notes !== '' && (
          <Section title={t('guidelines')}>
            <Card>
              <Text selectable>{notes}</Text>
            </Card>
          </Section>
        )}
      </OnlineOnly>
    </Screen>
  );
}
