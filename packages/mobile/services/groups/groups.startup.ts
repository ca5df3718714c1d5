import { inBackground } from '../background';
import type { Startup } from '../session/startup';
import { onSyncMoment } from '../syncMoments';
import { keepGroupsOffline } from './groupCache';

export const groupStartup: Startup = () => onSyncMoment(() => inBackground(keepGroupsOffline()));
