import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechSynthesizer } from '../dependencies';

/** iOS selects a voice by its full tag. Android reads the whole tag as a language code, so it gets no region. */
const ITALIAN_LANGUAGE_TAG = Platform.OS === 'ios' ? 'it-IT' : 'it';
const VOICE_LIST_RETRY_DELAY_MS = 500;

/** Android can return an empty list while its speech engine starts, so an empty list is requested again. */
async function listVoices(): Promise<Speech.Voice[]> {
  const voices = await Speech.getAvailableVoicesAsync();
  if (voices.length > 0) return voices;
  await new Promise((resolve) => setTimeout(resolve, VOICE_LIST_RETRY_DELAY_MS));
  return Speech.getAvailableVoicesAsync();
}

export const expoSpeech: SpeechSynthesizer = {
  async hasItalianVoice() {
    const voices = await listVoices();
    return voices.some((voice) => /^it([-_]|$)/i.test(voice.language));
  },
  speak: (text) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        language: ITALIAN_LANGUAGE_TAG,
        // iOS: a system-managed audio session, because the app's own is muted in silent mode.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),
  stop: () => void Speech.stop(),
};
