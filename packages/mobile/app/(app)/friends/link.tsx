import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/data/QueryView';
import { LINK_CARD_HEIGHT, LinkCard } from '../../../components/people/LinkCard';
import { Button, confirm, Screen, Skeleton } from '../../../components/ui';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useAccount } from '../../../store/session';

export default function MyFriendLinkScreen(): ReactElement {
  const { t } = useTranslation('friends');
  const name = useAccount().displayName;
  const query = useApiQuery('getFriendLink');
  const renewal = useApiMutation('renewFriendLink', { refresh: ['getFriendLink'] });

  async function renew(): Promise<void> {
    const sure = await confirm({
      title: t('link.renewTitle'),
      message: t('link.renewMessage'),
      confirmLabel: t('link.renewConfirm'),
    });
    if (sure) renewal.mutate();
  }

  return (
    <Screen title={t('link.title')} width="narrow">
      <QueryView query={query} skeleton={<Skeleton height={LINK_CARD_HEIGHT} />}>
        {({ url }) => (
          <>
            <LinkCard
              url={url}
              title={name}
              caption={t('link.hint')}
              greeting={t('link.greeting', { name })}
            />
            <Button
              variant="text"
              icon="refresh"
              label={t('link.renew')}
              busy={renewal.isPending}
              onPress={renew}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
