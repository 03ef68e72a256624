import { useState } from 'react';

import { usePreferences, useSavePreferences } from './usePreferences';
import type { SpeechFailure } from './useReadAloud';
import { useDependencies } from '../context/DependencyContext';

export interface AutoReadSetting {
  isEnabled: boolean;
  failure: SpeechFailure | null;
  changeSetting: (isEnabled: boolean) => void;
  dismissFailure: () => void;
}

/** Automatic reading, which turns on only if an Italian voice is available. */
export function useAutoReadSetting(): AutoReadSetting {
  const { speech, logError } = useDependencies();
  const { readsAutomatically } = usePreferences();
  const { mutate: savePreferences } = useSavePreferences();
  // A Switch moves back unless its value changes in the same render as the gesture.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const [failure, setFailure] = useState<SpeechFailure | null>(null);

  function saveSetting(isEnabled: boolean): void {
    savePreferences({ readsAutomatically: isEnabled }, { onSettled: () => setPendingValue(null) });
  }

  function reportFailure(kind: SpeechFailure): void {
    setFailure(kind);
    setPendingValue(null);
  }

  function changeSetting(isEnabled: boolean): void {
    setPendingValue(isEnabled);
    if (!isEnabled) return saveSetting(false);
    speech.hasItalianVoice().then(
      (hasVoice) => (hasVoice ? saveSetting(true) : reportFailure('voiceMissing')),
      (error: unknown) => {
        logError(error);
        reportFailure('engineFailed');
      },
    );
  }

  return {
    isEnabled: pendingValue ?? readsAutomatically,
    failure,
    changeSetting,
    dismissFailure: () => setFailure(null),
  };
}
