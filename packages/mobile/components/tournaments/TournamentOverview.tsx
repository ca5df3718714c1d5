import { prefectureName, type Tournament } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawWords } from '../../hooks/tournaments/useDrawWords';
import { useFormat } from '../../hooks/useFormat';
import { openLink } from '../../services/openLink';
import { directionsUrl } from '../../services/venues/directionsUrl';
import { EventFact } from '../events/EventFact';
import { Button, Card, Row, Stack, Tag, Text } from '../ui';
import { PhaseTag } from './PhaseTag';

export function TournamentOverview({ tournament }: { tournament: Tournament }): ReactElement {
  const { t } = useTranslation(['tournaments', 'venues']);
  const format = useFormat();
  const words = useDrawWords();
  const { name, date, kinds, region, venue, deadline, feeYen } = tournament;
  const location = [region && prefectureName(region, format.language), venue?.name];
  return (
    <Card>
      <Row wrap gap="xs">
        <PhaseTag tournament={tournament} />
        {kinds.map((kind) => (
          <Tag key={kind} label={words.kinds[kind]} />
        ))}
      </Row>
      <Text variant="heading" role="heading" aria-level={2}>
        {name}
      </Text>
      <Stack gap="sm">
        <EventFact icon="calendar-blank-outline" text={format.day(date)} />
        <EventFact icon="map-marker-outline" text={location.filter(Boolean).join(' · ')} />
        {deadline !== null && (
          <EventFact icon="timer-sand" text={t('deadline', { day: format.day(deadline) })} />
        )}
        {feeYen !== null && (
          <EventFact
            icon="currency-jpy"
            text={feeYen > 0 ? t('fee', { fee: format.yen(feeYen) }) : t('free')}
          />
        )}
      </Stack>
      {venue && (
        <Button
          label={t('venues:directions')}
          icon="directions"
          variant="tinted"
          compact
          onPress={() => openLink(directionsUrl(venue))}
        />
      )}
    </Card>
  );
}
