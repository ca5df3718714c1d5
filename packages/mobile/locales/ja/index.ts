import type { ErrorCode } from '@hanekumi/shared';
import { accountPrompt } from './accountPrompt';
import { accounts, accountErrorTexts } from './accounts';
import { attendance } from './attendance';
import { board } from './board';
import { calendar } from './calendar';
import { chat } from './chat';
import { common } from './common';
import { costs } from './costs';
import { drills } from './drills';
import { eventEditor } from './eventEditor';
import { events, eventsErrorTexts } from './events';
import { friends, friendErrorTexts } from './friends';
import { groups, groupErrorTexts } from './groups';
import { handbook } from './handbook';
import { history } from './history';
import { home } from './home';
import { invites, inviteErrorTexts } from './invites';
import { matches } from './matches';
import { more } from './more';
import { notifications } from './notifications';
import { pairings, pairingErrorTexts } from './pairings';
import { pairingSetup } from './pairingSetup';
import { privacy, privacyErrorTexts } from './privacy';
import { rackets } from './rackets';
import { ranking } from './ranking';
import { records, recordsErrorTexts } from './records';
import { roster } from './roster';
import { scoreboard } from './scoreboard';
import { shuttle } from './shuttle';
import { system, systemErrorTexts } from './system';
import { timer } from './timer';
import { tournaments, tournamentErrorTexts } from './tournaments';
import { venues } from './venues';
import { videos, videosErrorTexts } from './videos';
import { widgets } from './widgets';

const errors = {
  ...accountErrorTexts,
  ...eventsErrorTexts,
  ...friendErrorTexts,
  ...groupErrorTexts,
  ...inviteErrorTexts,
  ...pairingErrorTexts,
  ...privacyErrorTexts,
  ...recordsErrorTexts,
  ...systemErrorTexts,
  ...tournamentErrorTexts,
  ...videosErrorTexts,
} satisfies Record<ErrorCode, string>;

export const ja = {
  accountPrompt,
  accounts,
  attendance,
  board,
  calendar,
  chat,
  common,
  costs,
  drills,
  eventEditor,
  events,
  friends,
  groups,
  handbook,
  history,
  home,
  invites,
  matches,
  more,
  notifications,
  pairings,
  pairingSetup,
  privacy,
  rackets,
  ranking,
  records,
  roster,
  scoreboard,
  shuttle,
  system,
  timer,
  tournaments,
  venues,
  videos,
  widgets,
  errors,
};
