import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineOnly } from '../../../components/data/OnlineOnly';
import { QueryView } from '../../../components/data/QueryView';
import { AlertPermissionNotice } from '../../../components/notifications/AlertPermissionNotice';
import { EmptyState, Screen, Skeleton, Stack, VirtualList } from '../../../components/ui';
import { JobCard } from '../../../components/videos/JobCard';
import { NewVideoBar } from '../../../components/videos/NewVideoBar';
import { QuotaCard } from '../../../components/videos/QuotaCard';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useNewVideo } from '../../../hooks/videos/useNewVideo';
import { isUnfinished, pollWhileWorking } from '../../../services/videos/videoJobs';
import { useIsOffline } from '../../../store/connection';

export default function VideosScreen(): ReactElement {
  const { t } = useTranslation('videos');
  const offline = useIsOffline();
  const newVideo = useNewVideo();
  const query = useApiQuery('listVideoJobs', undefined, {
    refetchInterval: ({ state }) => pollWhileWorking(state.data?.jobs ?? []),
  });
  const hasQuota = query.data && query.data.quota.used < query.data.quota.limit;

  return (
    <Screen
      fill
      title={t('title')}
      footer={<NewVideoBar newVideo={newVideo} disabled={offline || !hasQuota} />}
    >
      <OnlineOnly>
        <QueryView
          query={query}
          skeleton={
            <Stack padding="lg">
              <Skeleton height={200} />
              <Skeleton rows={2} />
            </Stack>
          }
        >
          {({ quota, jobs }) => (
            <VirtualList
              look="cards"
              items={jobs}
              keyOf={({ id }) => id}
              header={
                <Stack>
                  {jobs.some(isUnfinished) && <AlertPermissionNotice />}
                  <QuotaCard quota={quota} />
                </Stack>
              }
              empty={
                <EmptyState icon="movie-open-outline" title={t('empty')} message={t('emptyHint')} />
              }
              renderItem={(job) => <JobCard job={job} onPickAgain={() => newVideo.pick(job)} />}
            />
          )}
        </QueryView>
      </OnlineOnly>
    </Screen>
  );
}
