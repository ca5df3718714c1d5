import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  CountBadge,
  GenderMarker,
  Grid,
  LevelBadge,
  List,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../../components/ui';
import { moreSections } from '../../../constants/moreLinks';
import { useSignOut } from '../../../hooks/accounts/useSignOut';
import { useOutbox } from '../../../store/outbox';
import { useAccount } from '../../../store/session';

const MIN_COLUMN_WIDTH = 320;

function UnsentCount(): ReactElement {
  const count = useOutbox(({ writes }) => writes.length);
  const refused = useOutbox(({ writes }) => writes.some(({ refusal }) => refusal));
  return <CountBadge count={count} tone={refused ? 'danger' : 'neutral'} />;
}

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation(['more', 'common', 'accounts']);
  const { displayName, gender, level } = useAccount();
  const signOut = useSignOut();
  return (
    <Screen tab title={t('common:tabs.more')}>
      <List>
        <ListRow
          leading={<Avatar name={displayName} size={52} />}
          title={displayName}
          badges={
            <>
              <GenderMarker gender={gender} />
              <LevelBadge level={level} />
            </>
          }
          subtitle={t('editProfile')}
          onPress={() => router.push('/profile')}
        />
      </List>
      <Grid columns={2} minItemWidth={MIN_COLUMN_WIDTH} gap="xl">
        {moreSections.map(({ id: section, links }) => (
          <Section key={section} title={t(`sections.${section}`)}>
            <List>
              {links.map(({ id, icon, href }) => (
                <ListRow
                  key={id}
                  icon={icon}
                  title={t(`links.${id}`)}
                  trailing={id === 'unsent' && <UnsentCount />}
                  onPress={() => router.push(href)}
                />
              ))}
            </List>
          </Section>
        ))}
      </Grid>
      <List>
        <ListRow
          icon="logout"
          tone="danger"
          title={t('accounts:signOut.action')}
          chevron={false}
          onPress={signOut}
        />
      </List>
      <Text variant="small" tone="faint" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
