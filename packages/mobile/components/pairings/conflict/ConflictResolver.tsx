import { includesRevisions, type PairingConflict } from '@hanekumi/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toastError } from '../../../services/errorText';
import type { LoadedSession } from '../../../services/pairings/localSessions';
import { discardLocalVersion, keepLocalVersion } from '../../../services/pairings/sessionWrites';
import { Button, confirm, EmptyState, Notice, Row, Screen } from '../../ui';
import { EventChanges } from './EventChanges';
import { VersionComparison } from './VersionComparison';

const returnToResult = (sessionId: string): void => router.dismissTo(`/pairings/${sessionId}`);

function ConflictActions(props: {
  loaded: LoadedSession;
  conflict: PairingConflict;
}): ReactElement {
  const { t } = useTranslation(['pairings', 'common']);
  const { loaded, conflict } = props;
  const { event, saved } = conflict;

  async function keepLocal(): Promise<void> {
    await keepLocalVersion(loaded, conflict);
    returnToResult(loaded.id);
  }

  async function keepLocalAndEdit(courtCount: number): Promise<void> {
    await keepLocalVersion(loaded, conflict);
    router.replace(`/pairings/${loaded.id}/edit?courts=${courtCount}`);
  }

  async function discardLocal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('conflict.discardQuestion'),
      message: t('conflict.discardEffect'),
      confirmLabel: t('common:discard'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await discardLocalVersion(loaded, conflict);
    if (saved) returnToResult(loaded.id);
    else router.dismissTo('/');
  }

  return (
    <>
      {event && event.courts !== loaded.session.event?.courts && (
        <Button
          variant="tinted"
          label={t('conflict.remake', { count: event.courts })}
          onPress={() => keepLocalAndEdit(event.courts).catch(toastError)}
        />
      )}
      <Row align="stretch">
        <Button
          grow
          variant="outline"
          label={t(saved ? 'conflict.useServer' : 'conflict.discardLocal')}
          onPress={() => discardLocal().catch(toastError)}
        />
        <Button
          grow
          label={t('conflict.keepLocal')}
          onPress={() => keepLocal().catch(toastError)}
        />
      </Row>
    </>
  );
}

export function ConflictResolver(props: { loaded: LoadedSession }): ReactElement {
  const { t } = useTranslation('pairings');
  // A snapshot, so that the content does not change while the screen closes after a choice.
  const [loaded] = useState(props.loaded);
  const { id, session, syncState, error } = loaded;
  if (syncState !== 'conflict') {
    return (
      <Screen title={t('conflict.title')}>
        <EmptyState
          icon="check"
          tone="good"
          title={t('conflict.resolved')}
          action={{ label: t('open'), onPress: () => returnToResult(id) }}
        />
      </Screen>
    );
  }

  const conflict = error?.details as PairingConflict;
  const { event, saved } = conflict;
  const hasConcurrentEdit = saved && !includesRevisions(session.revisions, saved.session.revisions);
  return (
    <Screen
      title={t('conflict.title')}
      footer={<ConflictActions loaded={loaded} conflict={conflict} />}
    >
      <Notice
        message={t(hasConcurrentEdit ? 'conflict.editedElsewhere' : 'conflict.eventEdited')}
      />
      {session.event && event && event.updatedAt !== session.event.updatedAt && (
        <EventChanges before={session.event} after={event} />
      )}
      <VersionComparison
        first={{ session, title: t('conflict.localVersion'), testID: 'local-version' }}
        second={saved && { ...saved, title: t('conflict.serverVersion'), testID: 'server-version' }}
      />
    </Screen>
  );
}
