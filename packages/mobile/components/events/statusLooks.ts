import type { AttendanceStatus } from '@hanekumi/shared';
import type { Tone } from '../../constants/palettes';
import type { IconName } from '../ui';

export const statusLooks: Record<AttendanceStatus, { tone: Tone; icon: IconName }> = {
  attending: { tone: 'good', icon: 'check' },
  waiting: { tone: 'caution', icon: 'timer-sand' },
  undecided: { tone: 'caution', icon: 'help' },
  absent: { tone: 'danger', icon: 'close' },
  unanswered: { tone: 'neutral', icon: 'minus' },
};
