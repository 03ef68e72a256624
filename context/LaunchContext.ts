import { createContext, use } from 'react';

import type { LaunchResult } from '../services/launchApp';
import type { ServiceContext } from '../services/serviceContext';

export const LaunchContext = createContext<LaunchResult | null>(null);

export function useLaunchResult(): LaunchResult {
  const result = use(LaunchContext);
  if (!result) throw new Error('useLaunchResult requires a LaunchContext provider.');
  return result;
}

export function useServiceContext(): ServiceContext {
  return useLaunchResult().context;
}
