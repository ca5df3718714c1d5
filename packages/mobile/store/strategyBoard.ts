import { BOARD_FORMATIONS, boardSchema } from '@hanekumi/shared';
import { z } from 'zod';
import { deviceStore } from './deviceStore';

export const useStrategyBoard = deviceStore('strategy-board', z.object({ board: boardSchema }), {
  board: BOARD_FORMATIONS.doublesServe,
});

export function resetStrategyBoard(): void {
  useStrategyBoard.setState({ board: useStrategyBoard.getInitialState().board });
}
