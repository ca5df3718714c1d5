import { acceptsAppEntries, getRemainingCapacity } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawWords } from '../../hooks/tournaments/useDrawWords';
import { Button, Card, Divider, Row, Stack, Tag, Text } from '../ui';
import type { DivisionProps } from './divisionProps';
import { EntryPanel } from './EntryPanel';

/** The button that opens the entry form, or the reason why entry is not possible. */
function ApplyControl({ tournament, division }: DivisionProps): ReactElement | null {
  const { t } = useTranslation('tournaments');
  if (!tournament.inAppEntry || tournament.phase === 'past') return null;
  if (!acceptsAppEntries(tournament, division)) return <Tag label={t('closed')} />;
  if (getRemainingCapacity(division) === 0) return <Tag label={t('full')} tone="caution" />;
  return (
    <Button
      label={t('entry.apply')}
      aria-label={`${t('entry.apply')}: ${division.name}`}
      onPress={() => router.push(`/tournaments/${tournament.id}/enter?divisionId=${division.id}`)}
    />
  );
}

export function DivisionCard({ tournament, division }: DivisionProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const words = useDrawWords();
  const { name, kind, rule, capacity, entered, myEntry } = division;
  const remainingCapacity = getRemainingCapacity(division);
  const showsCapacity =
    capacity !== null && remainingCapacity > 0 && acceptsAppEntries(tournament, division);
  const counts = [
    entered > 0 && t('entered', { count: entered }),
    showsCapacity && t('placesLeft', { count: remainingCapacity }),
  ].filter(Boolean);

  return (
    <Card role="group" aria-label={name}>
      <Row gap="md">
        <Stack gap="none" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="secondary">
            {words.kinds[kind]} · {words.rule(rule)}
          </Text>
          {counts.length > 0 && (
            <Text variant="small" tone="secondary">
              {counts.join(' · ')}
            </Text>
          )}
        </Stack>
        {!myEntry && <ApplyControl tournament={tournament} division={division} />}
      </Row>
      {myEntry && (
        <>
          <Divider />
          <EntryPanel tournament={tournament} division={division} entry={myEntry} />
        </>
      )}
    </Card>
  );
}
