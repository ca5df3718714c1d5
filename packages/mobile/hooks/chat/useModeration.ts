import type { EndpointName } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../store/confirmation';
import { toast } from '../../store/toasts';
import { useApiMutation } from '../useApiMutation';

type Moderation = Record<'delete' | 'report' | 'keep', (messageId: string) => unknown>;

const refresh: EndpointName[] = ['listMessages', 'listReportedMessages'];

export function useModeration(groupId: string): Moderation {
  const { t } = useTranslation('chat');
  const dismissal = useApiMutation('dismissReport', { refresh });
  const mutations = {
    delete: useApiMutation('deleteMessage', { refresh }),
    report: useApiMutation('reportMessage', {
      refresh,
      onSuccess: () => toast.success(t('report.done')),
    }),
  };

  const onceConfirmed = (act: keyof typeof mutations) => async (messageId: string) => {
    const sure = await confirm({
      title: t(`${act}.title`),
      message: t(`${act}.message`),
      confirmLabel: t(`${act}.confirm`),
      destructive: act === 'delete',
    });
    if (sure) mutations[act].mutate({ params: { groupId, messageId } });
  };

  return {
    delete: onceConfirmed('delete'),
    report: onceConfirmed('report'),
    keep: (messageId) => dismissal.mutate({ params: { groupId, messageId } }),
  };
}
