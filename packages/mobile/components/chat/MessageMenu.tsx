import { findWebLinks, type ChatMessage } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuState } from '../../hooks/useMenuSubject';
import { useModeration } from '../../hooks/chat/useModeration';
import { copyText } from '../../services/copyText';
import { openLink } from '../../services/openLink';
import { useAccount } from '../../store/session';
import { usePersonActions } from '../friends/usePersonActions';
import { ActionSheet, type MenuAction } from '../ui';

interface MessageMenuProps extends MenuState {
  groupId: string;
  isAdmin: boolean;
  message: ChatMessage;
}

export function MessageMenu({
  groupId,
  isAdmin,
  message,
  ...menu
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { id, author } = message;
  const text = message.body ?? '';
  const mine = useAccount().id === author?.id;
  const moderation = useModeration(groupId);
  const { blocking } = usePersonActions();

  const links = findWebLinks(text).map((url): MenuAction => ({
    label: url,
    icon: 'open-in-new',
    onPress: () => openLink(url),
  }));
  return (
    <ActionSheet
      {...menu}
      title={author?.displayName ?? t('deletedAccount')}
      actions={[
        ...links,
        { label: t('common:copy'), icon: 'content-copy', onPress: () => copyText(text) },
        !mine && {
          label: t('report.action'),
          icon: 'flag-outline',
          onPress: () => moderation.report(id),
        },
        (mine || isAdmin) && {
          label: t('delete.action'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => moderation.delete(id),
        },
        !mine && author !== null && blocking(author),
      ]}
    />
  );
}
