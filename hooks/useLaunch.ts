import { useEffect, useState } from 'react';

import { useDependencies } from '../context/DependencyContext';
import { classifyLaunchError, launchApp, type LaunchFailure, type LaunchResult } from '../services/launchApp';

export type LaunchState =
  | { status: 'opening' }
  | { status: 'importing'; importedCount: number }
  | { status: 'failed'; failure: LaunchFailure; retryLaunch: () => void }
  | { status: 'ready'; result: LaunchResult };

/** Launches on mount and closes the database on unmount. */
export function useLaunch(): LaunchState {
  const dependencies = useDependencies();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [state, setState] = useState<LaunchState>({ status: 'opening' });

  useEffect(() => {
    const retryLaunch = (): void => setAttemptNumber(attemptNumber + 1);
    const launch = launchApp(dependencies, (importedCount) =>
      setState({ status: 'importing', importedCount }),
    ).then(
      (result) => {
        setState({ status: 'ready', result });
        return result.context.database;
      },
      (error: unknown) => {
        dependencies.logError(error);
        setState({ status: 'failed', failure: classifyLaunchError(error), retryLaunch });
      },
    );
    return () => void launch.then((database) => database?.close());
  }, [dependencies, attemptNumber]);

  return state;
}
