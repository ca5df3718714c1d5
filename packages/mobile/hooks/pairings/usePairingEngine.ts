import { listPlayedTeams, type PairingNight, type PairingOptions } from '@hanekumi/shared';
import { useEffect, useRef, useState } from 'react';
import { toastError } from '../../services/errorText';
import { useEngineProgress } from '../../store/pairings';

const MAX_SEED = 2 ** 31;

class CancellationError extends Error {}

interface PairingEngine {
  isRunning: boolean;
  /** Runs `task` with a random seed. Unmounting cancels it, and a failure is shown as a toast. */
  runTask: (task: (options: PairingOptions) => Promise<unknown>) => Promise<void>;
}

/** Among schedules of equal cost, the engine avoids the teams of `recentSessions`. */
export function usePairingEngine(recentSessions: PairingNight[]): PairingEngine {
  const [isRunning, setIsRunning] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: PairingEngine['runTask'] = async (task) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = async (fraction: number): Promise<void> => {
      useEngineProgress.setState({ fraction });
      // Yields to the event loop, so that the screen renders and handles touches.
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal.aborted) throw new CancellationError('The screen unmounted during the search');
    };

    setIsRunning(true);
    try {
      await onProgress(0);
      const seed = Math.floor(Math.random() * MAX_SEED);
      await task({ seed, recentTeams: recentSessions.flatMap(listPlayedTeams), onProgress });
    } catch (error) {
      if (!(error instanceof CancellationError)) toastError(error);
    } finally {
      controllerRef.current = null;
      setIsRunning(false);
    }
  };
  return { isRunning, runTask };
}
