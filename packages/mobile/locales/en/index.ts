import type { ErrorCode } from '@hanekumi/shared';
import { common } from './common';
import { eventsErrorTexts } from './events';
import { groupErrorTexts } from './groups';
import { more } from './more';
import { records, recordsErrorTexts } from './records';

const errors = {
  ...eventsErrorTexts,
  ...groupErrorTexts,
  ...recordsErrorTexts,
} satisfies Record<ErrorCode, string>;

export const en = {
  common,
  more,
  records,
  errors,
};
