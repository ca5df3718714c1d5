import { daySchema } from '@hanekumi/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewEventEditor } from '../../../components/events/editor/NewEventEditor';
import { NewGroupEventEditor } from '../../../components/events/editor/NewGroupEventEditor';

export default function NewEventScreen(): ReactElement {
  const params = useLocalSearchParams<{ groupId?: string; day?: string }>();
  const day = daySchema.safeParse(params.day).data;
  return params.groupId ? (
    <NewGroupEventEditor groupId={params.groupId} day={day} />
  ) : (
    <NewEventEditor groupId={null} groupName={null} day={day} draft="event:new:personal" />
  );
}
