import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toastError } from '../../../services/errorText';
import { goBack } from '../../../services/goBack';
import type { LoadedSession } from '../../../services/pairings/localSessions';
import { renderPlanHtml } from '../../../services/pairings/planHtml';
import { formatPlanText } from '../../../services/pairings/planText';
import { deleteSession } from '../../../services/pairings/sessionWrites';
import { printHtml } from '../../../services/printHtml';
import { shareText } from '../../../services/shareText';
import { confirm, MenuButton } from '../../ui';

interface SessionMenuProps {
  loaded: LoadedSession;
  roundIndex: number;
}

export function SessionMenu({ loaded, roundIndex }: SessionMenuProps): ReactElement {
  const { t } = useTranslation(['pairings', 'common']);
  const { id, session, canEdit } = loaded;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.question'),
      message: t('delete.effect'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteSession(loaded);
    goBack();
  }

  return (
    <MenuButton
      title={t('title')}
      actions={[
        {
          icon: 'monitor',
          label: t('wall.title'),
          href: `/pairings/${id}/wall`,
        },
        {
          icon: 'scale-balance',
          label: t('fairness.title'),
          href: `/pairings/${id}/fairness`,
        },
        {
          icon: 'share-variant-outline',
          label: t('share.round', { round: roundIndex + 1 }),
          onPress: () => shareText(formatPlanText(session, [roundIndex])).catch(toastError),
        },
        {
          icon: 'share-all-outline',
          label: t('share.all'),
          onPress: () => shareText(formatPlanText(session)).catch(toastError),
        },
        {
          icon: 'printer-outline',
          label: t('share.print'),
          onPress: () => printHtml(renderPlanHtml(session)).catch(toastError),
        },
        canEdit && {
          icon: 'delete-outline',
          label: t('delete.label'),
          destructive: true,
          onPress: () => confirmDeletion().catch(toastError),
        },
      ]}
    />
  );
}
