import type { ErrorCode } from '@hanekumi/shared';
import { accountPrompt } from './accountPrompt';
import { accounts, accountErrorTexts } from './accounts';
import { board } from './board';
import { common } from './common';
import { eventsErrorTexts } from './events';
import { groupErrorTexts } from './groups';
import { handbook } from './handbook';
import { more } from './more';
import { records, recordsErrorTexts } from './records';
import { scoreboard } from './scoreboard';
import { shuttle } from './shuttle';
import { system, systemErrorTexts } from './system';
import { timer } from './timer';

const errors = {
  ...accountErrorTexts,
  ...eventsErrorTexts,
  ...groupErrorTexts,
  ...recordsErrorTexts,
  ...systemErrorTexts,
} satisfies Record<ErrorCode, string>;

export const en = {
  accountPrompt,
  accounts,
  board,
  common,
  handbook,
  more,
  records,
  scoreboard,
  shuttle,
  system,
  timer,
  errors,
};
