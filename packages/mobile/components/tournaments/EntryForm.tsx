import { getEntryNamesSchema } from '@hanekumi/shared';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { api } from '../../services/api/api';
import { refreshEntries } from '../../services/tournaments/entryCache';
import { useIsOffline } from '../../store/connection';
import { useAccount } from '../../store/session';
import { OnlineOnly } from '../data/OnlineOnly';
import { DraftNotice, FormTextField } from '../form';
import { Button, Card, Notice, Screen, Text, toast } from '../ui';
import type { DivisionProps } from './divisionProps';

export function EntryForm({ tournament, division }: DivisionProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const format = useFormat();
  const isOffline = useIsOffline();
  const { resultName, displayName } = useAccount();
  // A retry after a timeout reuses entryId, so the server stores one entry.
  const [entryId] = useState(randomUUID);
  const form = useSchemaForm(
    getEntryNamesSchema(division.kind),
    { playerName: resultName || displayName, partnerName: '', club: '' },
    { draft: `entry:${division.id}` },
  );
  const { control, formState } = form;

  const submitEntry = form.submit(async (names) => {
    await api.enterTournament({ params: { entryId }, body: { ...names, divisionId: division.id } });
    await refreshEntries();
    toast.success(t('entry.sent'));
    router.dismissTo(`/tournaments/${tournament.id}`);
  });

  return (
    <Screen
      title={t('entry.title')}
      width="narrow"
      footer={
        <Button
          label={t('entry.send')}
          busy={formState.isSubmitting}
          disabled={isOffline}
          onPress={submitEntry}
        />
      }
    >
      <OnlineOnly>
        <DraftNotice form={form} />
        <Card gap="none">
          <Text variant="strong">{tournament.name}</Text>
          <Text tone="secondary">
            {format.day(tournament.date)} · {division.name}
          </Text>
        </Card>
        <FormTextField
          control={control}
          name="playerName"
          label={t('entry.playerName')}
          hint={t('entry.playerNameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
        {division.kind !== 'singles' && (
          <FormTextField
            control={control}
            name="partnerName"
            label={t('entry.partnerName')}
            autoComplete="off"
            autoCapitalize="words"
          />
        )}
        <FormTextField control={control} name="club" label={t('entry.club')} optional />
        {tournament.feeYen ? (
          <Notice message={t('entry.feeNotice', { fee: format.yen(tournament.feeYen) })} />
        ) : null}
      </OnlineOnly>
    </Screen>
  );
}
