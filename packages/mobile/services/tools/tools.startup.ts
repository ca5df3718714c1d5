import { clearScoreboard } from '../../store/scoreboard';
import { resetStrategyBoard } from '../../store/strategyBoard';
import { endMenuTimer } from '../../store/timer';
import { onSignOut, type Startup } from '../session/startup';

/** The court tools open without an account, so sign-out clears their content. Settings stay. */
export const toolsStartup: Startup = () =>
  onSignOut(() => {
    clearScoreboard();
    resetStrategyBoard();
    endMenuTimer();
  });
