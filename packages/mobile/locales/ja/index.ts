import type { ErrorCode } from '@hanekumi/shared';
import { accounts, accountErrorTexts } from './accounts';
import { common } from './common';
import { eventsErrorTexts } from './events';
import { groupErrorTexts } from './groups';
import { more } from './more';
import { records, recordsErrorTexts } from './records';
import { system, systemErrorTexts } from './system';

const errors = {
  ...accountErrorTexts,
  ...eventsErrorTexts,
  ...groupErrorTexts,
  ...recordsErrorTexts,
  ...systemErrorTexts,
} satisfies Record<ErrorCode, string>;

export const ja = {
  accounts,
  common,
  more,
  records,
  system,
  errors,
};
