import type { Group } from '@hanekumi/shared';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadChats } from '../../hooks/chat/useUnreadChats';
import { ChatComposer } from '../chat/ChatComposer';
import { ChatTab } from '../chat/ChatTab';
import { GroupEventsTab } from '../events/GroupEventsTab';
import { VIEWPORT_PERSON_COUNT } from '../people/PeopleList';
import { RosterSection } from '../roster/RosterSection';
import { Button, Deferred, IconButton, Notice, Screen, SectionTabs } from '../ui';
import { GroupMenu } from './GroupMenu';
import { MemberList } from './MemberList';

const TABS = ['events', 'members', 'chat'] as const;

interface GroupTabsProps {
  group: Group;
  tab?: string;
}

export const GroupTabs = memo(function GroupTabs({
  group,
  tab: asked,
}: GroupTabsProps): ReactElement {
  const { t } = useTranslation('groups');
  const tab = TABS.find((each) => each === asked) ?? 'events';
  const inChat = tab === 'chat';
  const unread = useUnreadChats().get(group.id);
  const isAdmin = group.role === 'admin';
  const invite = {
    label: t('inviteMembers'),
    icon: 'account-plus-outline',
    onPress: () => router.push(`/groups/${group.id}/invite`),
  } as const;

  return (
    <Screen
      refreshable
      title={group.name}
      subtitle={t('memberCount', { count: group.members.length })}
      actions={
        <>
          {isAdmin && <IconButton {...invite} label={t('invite')} />}
          <GroupMenu group={group} />
        </>
      }
      top={
        <SectionTabs
          label={t('group')}
          options={TABS.map((value) => ({
            value,
            label: t(`tabs.${value}`),
            count: value === 'chat' && !inChat ? unread : 0,
            tone: 'danger',
          }))}
          value={tab}
          onChange={(nextTab) => router.setParams({ tab: nextTab })}
        />
      }
      fill={inChat}
      footer={inChat && <ChatComposer groupId={group.id} />}
    >
      {tab === 'events' && (
        <>
          {group.members.length === 1 && (
            <Notice tone="brand" icon={invite.icon} message={t('aloneHint')} action={invite} />
          )}
          <GroupEventsTab groupId={group.id} isAdmin={isAdmin} />
        </>
      )}
      {tab === 'members' && (
        <>
          {isAdmin && <Button {...invite} variant="tinted" />}
          <MemberList group={group} />
          <Deferred when={group.members.length >= VIEWPORT_PERSON_COUNT}>
            <RosterSection groupId={group.id} isAdmin={isAdmin} />
          </Deferred>
        </>
      )}
      {inChat && <ChatTab groupId={group.id} isAdmin={isAdmin} />}
    </Screen>
  );
});
