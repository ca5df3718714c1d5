import type { Friend } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendActions } from '../../hooks/friends/useFriendActions';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useMenuSubject } from '../../hooks/useMenuSubject';
import { PeopleList } from '../people/PeopleList';
import {
  ActionSheet,
  Avatar,
  Button,
  EmptyState,
  GenderMarker,
  IconButton,
  LevelBadge,
  ListRow,
  Section,
} from '../ui';
import { usePersonActions } from './usePersonActions';

const SECTIONS = ['received', 'accepted', 'sent'] as const;

export function FriendList({ friends }: { friends: Friend[] }): ReactElement {
  const { t } = useTranslation('friends');
  const { subject, show, menu } = useMenuSubject<Friend>();
  const { accept, remove } = useFriendActions();
  const { friendship, blocking } = usePersonActions();
  const isLargeText = useIsLargeText();

  function renderAcceptButton(friend: Friend): ReactElement {
    const action = { label: t('accept'), onPress: () => accept(friend) };
    // A large label would leave no room for the name.
    if (isLargeText) return <IconButton {...action} icon="check" variant="tinted" tone="brand" />;
    return <Button {...action} compact variant="tinted" />;
  }

  const renderRow = (friend: Friend): ReactElement => (
    <ListRow
      leading={<Avatar name={friend.displayName} tone="neutral" round />}
      title={friend.displayName}
      badges={<GenderMarker gender={friend.gender} />}
      trailing={friend.status === 'accepted' && <LevelBadge level={friend.level} />}
      onPress={() => show(friend)}
      actions={
        friend.status === 'received' && (
          <>
            {renderAcceptButton(friend)}
            <IconButton icon="close" label={t('decline')} onPress={() => remove(friend)} />
          </>
        )
      }
    />
  );

  return (
    <>
      {friends.length === 0 && (
        <EmptyState icon="account-heart-outline" title={t('empty')} message={t('emptyHint')} />
      )}
      {SECTIONS.map((status) => {
        const people = friends.filter((friend) => friend.status === status);
        return (
          people.length > 0 && (
            <Section key={status} title={t(`sections.${status}`)}>
              <PeopleList people={people}>{renderRow}</PeopleList>
            </Section>
          )
        );
      })}
      {subject && (
        <ActionSheet
          {...menu}
          title={subject.displayName}
          actions={[friendship(subject), blocking(subject)]}
        />
      )}
    </>
  );
}
