import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDependencies } from '../context/DependencyContext';

/** 'automatic' and 'requested' are both speaking; only a request reports a missing voice. */
type ReadingState = 'idle' | 'automatic' | 'requested' | 'voiceMissing';

export interface ReadAloud {
  isSpeaking: boolean;
  isVoiceMissing: boolean;
  startReading: () => void;
  stopReading: () => void;
}

/** Reads `text` in Italian. Reading stops when the caller unmounts or its screen loses focus. */
export function useReadAloud(text: string, startsAutomatically: boolean): ReadAloud {
  const { speech } = useDependencies();
  const navigation = useNavigation();
  const [state, setState] = useState<ReadingState>(startsAutomatically ? 'automatic' : 'idle');
  const isSpeaking = state === 'automatic' || state === 'requested';

  useEffect(() => navigation.addListener('blur', () => setState('idle')), [navigation]);

  useEffect(() => {
    if (!isSpeaking) return;
    let isCancelled = false;
    let ownsSynthesizer = false;

    void speech.hasItalianVoice().then((hasVoice) => {
      if (isCancelled) return;
      if (!hasVoice) return setState(state === 'requested' ? 'voiceMissing' : 'idle');
      // Utterances queue, so another statement must stop first.
      speech.stop();
      ownsSynthesizer = true;
      speech.speak(text, () => {
        ownsSynthesizer = false;
        if (!isCancelled) setState('idle');
      });
    });
    return () => {
      isCancelled = true;
      if (ownsSynthesizer) speech.stop();
    };
  }, [isSpeaking, speech, state, text]);

  return {
    isSpeaking,
    isVoiceMissing: state === 'voiceMissing',
    startReading: () => setState('requested'),
    stopReading: () => setState('idle'),
  };
}
