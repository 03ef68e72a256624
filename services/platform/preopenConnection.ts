import type { AppDependencies } from '../dependencies';

/** Starts opening the first connection now, in parallel with React's start-up. Each later call opens a new one. */
export function preopenConnection(dependencies: AppDependencies): AppDependencies {
  const firstConnection = dependencies.openConnection();
  // The launch reports the failure when it takes the connection.
  firstConnection.catch(() => undefined);
  const unusedConnections = [firstConnection];
  return { ...dependencies, openConnection: () => unusedConnections.pop() ?? dependencies.openConnection() };
}
