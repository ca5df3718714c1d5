import type { ErrorCode } from '@hanekumi/shared';
import { common } from './common';
import { eventsErrorTexts } from './events';
import { groupErrorTexts } from './groups';

const errors = {
  ...eventsErrorTexts,
  ...groupErrorTexts,
} satisfies Record<ErrorCode, string>;

export const ja = {
  common,
  errors,
};
