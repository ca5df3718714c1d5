import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { ActionSheet, IconButton, type MenuLink } from '../ui';

/** Adds a personal event on a day; an admin first chooses between that and their groups. */
export function AddEventButton({ day }: { day: string }): ReactElement {
  const { t } = useTranslation(['calendar', 'events']);
  const [choosing, setChoosing] = useState(false);
  const groups = useApiQuery('listGroups').data ?? [];
  const personal: MenuLink = {
    label: t('personalEvent'),
    icon: 'lock-outline',
    href: `/events/new?day=${day}`,
  };
  const forGroups = groups
    .filter(({ role }) => role === 'admin')
    .map(({ id, name }): MenuLink => ({
      label: name,
      icon: 'account-group-outline',
      href: `/events/new?groupId=${id}&day=${day}`,
    }));

  return (
    <>
      <IconButton
        icon="plus"
        variant="tinted"
        tone="brand"
        label={t('events:new')}
        onPress={() => (forGroups.length === 0 ? router.push(personal.href) : setChoosing(true))}
      />
      <ActionSheet
        title={t('events:new')}
        open={choosing}
        onClose={() => setChoosing(false)}
        actions={[...forGroups, personal]}
      />
    </>
  );
}
