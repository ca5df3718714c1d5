import type { ErrorCode } from '@hanekumi/shared';
import { accountPrompt } from './accountPrompt';
import { accounts, accountErrorTexts } from './accounts';
import { attendance } from './attendance';
import { board } from './board';
import { calendar } from './calendar';
import { common } from './common';
import { costs } from './costs';
import { drills } from './drills';
import { eventEditor } from './eventEditor';
import { events, eventsErrorTexts } from './events';
import { groupErrorTexts } from './groups';
import { handbook } from './handbook';
import { home } from './home';
import { matches } from './matches';
import { more } from './more';
import { notifications } from './notifications';
import { rackets } from './rackets';
import { records, recordsErrorTexts } from './records';
import { roster } from './roster';
import { scoreboard } from './scoreboard';
import { shuttle } from './shuttle';
import { system, systemErrorTexts } from './system';
import { timer } from './timer';
import { tournaments, tournamentErrorTexts } from './tournaments';

const errors = {
  ...accountErrorTexts,
  ...eventsErrorTexts,
  ...groupErrorTexts,
  ...recordsErrorTexts,
  ...systemErrorTexts,
  ...tournamentErrorTexts,
} satisfies Record<ErrorCode, string>;

export const ja = {
  accountPrompt,
  accounts,
  attendance,
  board,
  calendar,
  common,
  costs,
  drills,
  eventEditor,
  events,
  handbook,
  home,
  matches,
  more,
  notifications,
  rackets,
  records,
  roster,
  scoreboard,
  shuttle,
  system,
  timer,
  tournaments,
  errors,
};
