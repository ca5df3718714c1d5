import type { GroupRole } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';

export function RoleTag({
  role,
  isOwner,
}: {
  role: GroupRole;
  isOwner: boolean;
}): ReactElement | null {
  const { t } = useTranslation('groups');
  return role === 'admin' ? <Tag label={t(isOwner ? 'owner' : 'admin')} /> : null;
}
