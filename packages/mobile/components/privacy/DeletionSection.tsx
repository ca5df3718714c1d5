import type { OwnedGroup } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { signOut } from '../../services/session/sessionLifecycle';
import { QueryView } from '../data/QueryView';
import { Button, Card, confirm, Deferred, Notice, Section, Text, toast } from '../ui';

/** The most that a phone's viewport shows. */
const INITIAL_GROUP_COUNT = 3;

function GroupOutcome({ group }: { group: OwnedGroup }): ReactElement {
  const { t } = useTranslation('privacy');
  const blocks = group.outcome === 'needs_admin';
  const handOver = {
    label: t('deletion.handOver'),
    onPress: () => router.push(`/groups/${group.id}?tab=members`),
  };
  return (
    <Notice
      tone={blocks ? 'caution' : 'neutral'}
      title={group.name}
      message={t(`deletion.outcomes.${group.outcome}`, { name: group.heirName })}
      action={blocks ? handOver : undefined}
    />
  );
}

export function DeletionSection(): ReactElement {
  const { t } = useTranslation('privacy');
  const query = useApiQuery('previewAccountDeletion');
  const deletion = useApiMutation('deleteAccount', {
    async onSuccess() {
      await signOut();
      toast.success(t('deletion.done'));
    },
  });

  async function deleteAccount(): Promise<void> {
    const sure = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (sure) deletion.mutate();
  }

  return (
    <Section title={t('deletion.title')}>
      <QueryView query={query} compact>
        {(groups) => (
          <Card gap="lg">
            <Text tone="secondary">{t('deletion.erased')}</Text>
            <Text tone="secondary">{t('deletion.kept')}</Text>
            {groups.map((group, index) => (
              <Deferred key={group.id} when={index >= INITIAL_GROUP_COUNT}>
                <GroupOutcome group={group} />
              </Deferred>
            ))}
            <Button
              variant="danger"
              label={t('deletion.action')}
              disabled={groups.some(({ outcome }) => outcome === 'needs_admin')}
              busy={deletion.isPending}
              onPress={deleteAccount}
            />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
