import { onWriteSent } from '../outbox/outbox';
import type { Startup } from '../session/startup';
import { onSyncMoment } from '../syncMoments';
import { openReplica } from './replica';

export const recordsStartup: Startup = async () => {
  const replica = await openReplica();
  const stops = [
    onSyncMoment(replica.pull),
    onWriteSent('saveRecord', replica.accept),
    onWriteSent('deleteRecord', replica.accept),
    replica.close,
  ];
  return () => stops.forEach((stop) => stop());
};
