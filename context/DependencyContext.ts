import { createContext, use } from 'react';

import type { AppDependencies } from '../services/dependencies';

export const DependencyContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependencyContext);
  if (!dependencies) throw new Error('useDependencies requires a DependencyContext provider.');
  return dependencies;
}
