import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineOnly } from '../../../components/data/OnlineOnly';
import { QueryView } from '../../../components/data/QueryView';
import { Button, Screen } from '../../../components/ui';
import { CutScreen } from '../../../components/videos/CutScreen';
import { JobCard } from '../../../components/videos/JobCard';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { pollWhileWorking } from '../../../services/videos/videoJobs';
import { useIsOffline } from '../../../store/connection';

const openList = (): void => router.dismissTo('/videos');

export default function VideoScreen(): ReactElement {
  const { t } = useTranslation('videos');
  const { videoJobId } = useLocalSearchParams<{ videoJobId: string }>();
  const offline = useIsOffline();
  const query = useApiQuery(
    'getVideoJob',
    { params: { videoJobId } },
    { refetchInterval: ({ state }) => pollWhileWorking(state.data ? [state.data] : []) },
  );

  const { data } = query;
  if (data?.cut && !offline) return <CutScreen key={data.cut.id} job={data} cut={data.cut} />;
  return (
    <Screen title={t('title')} footer={<Button label={t('allVideos')} onPress={openList} />}>
      <OnlineOnly>
        <QueryView query={query}>
          {(job) => <JobCard job={job} onPickAgain={openList} onDeleted={openList} />}
        </QueryView>
      </OnlineOnly>
    </Screen>
  );
}
