import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useAppStateChange(onChange: (appState: AppStateStatus) => void): void {
  const notifyChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => notifyChange(appState));
    return () => subscription.remove();
  }, []);
}
