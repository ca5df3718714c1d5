import { courtCountSchema } from '@hanekumi/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionLoader } from '../../../../components/pairings/SessionLoader';
import { EditSessionForm } from '../../../../components/pairings/setup/EditSessionForm';

export default function EditPairingsScreen(): ReactElement {
  const { courts } = useLocalSearchParams<{ courts?: string }>();
  const { data: courtCount } = courtCountSchema.safeParse(Number(courts));
  return (
    <SessionLoader>
      {(loaded) => <EditSessionForm loaded={loaded} initialCourtCount={courtCount} />}
    </SessionLoader>
  );
}
