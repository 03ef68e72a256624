import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAppStateChange } from './useAppStateChange';
import { useDependencies } from '../context/DependencyContext';
import { formatSpokenText } from '../i18n/formatSpokenText';

export type SpeechFailure = 'voiceMissing' | 'engineFailed';

/** 'automatic' and 'requested' are both speaking; only a request reports a failure. */
type ReadingState = 'idle' | 'automatic' | 'requested' | SpeechFailure;

export interface ReadAloud {
  isSpeaking: boolean;
  failure: SpeechFailure | null;
  startReading: () => void;
  stopReading: () => void;
}

/** react-native-web always reports a screen reader. */
async function isScreenReaderEnabled(): Promise<boolean> {
  return Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());
}

/** Reads `text` in Italian. Reading stops when the caller unmounts, or its screen or the app leaves the foreground. */
export function useReadAloud(text: string, startsAutomatically: boolean): ReadAloud {
  const { speech, logError } = useDependencies();
  const navigation = useNavigation();
  const [state, setState] = useState<ReadingState>(startsAutomatically ? 'automatic' : 'idle');
  const isSpeaking = state === 'automatic' || state === 'requested';

  useEffect(() => navigation.addListener('blur', () => setState('idle')), [navigation]);
  useAppStateChange((appState) => {
    if (appState !== 'active') setState('idle');
  });

  useEffect(() => {
    if (!isSpeaking) return;
    let isCancelled = false;
    let ownsSynthesizer = false;

    async function readText(): Promise<ReadingState> {
      // A screen reader announces the same text.
      if (state === 'automatic' && (await isScreenReaderEnabled())) return 'idle';
      if (!(await speech.hasItalianVoice())) return 'voiceMissing';
      if (isCancelled) return 'idle';
      // Utterances queue, so another text must stop first.
      speech.stop();
      ownsSynthesizer = true;
      await speech.speak(formatSpokenText(text));
      return 'idle';
    }

    function finishReading(outcome: ReadingState): void {
      ownsSynthesizer = false;
      if (!isCancelled) setState(state === 'requested' ? outcome : 'idle');
    }

    readText().then(finishReading, (error: unknown) => {
      logError(error);
      finishReading('engineFailed');
    });
    return () => {
      isCancelled = true;
      if (ownsSynthesizer) speech.stop();
    };
  }, [isSpeaking, speech, logError, state, text]);

  return {
    isSpeaking,
    failure: isSpeaking || state === 'idle' ? null : state,
    startReading: () => setState('requested'),
    stopReading: () => setState('idle'),
  };
}
