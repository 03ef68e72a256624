import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { MissingVoiceDialog } from '../../components/MissingVoiceDialog';
import { useTranslator } from '../../context/TranslationContext';
import { useReadAloud } from '../../hooks/useReadAloud';

export function SpeakerButton({
  text,
  startsAutomatically = false,
}: {
  text: string;
  startsAutomatically?: boolean;
}): ReactNode {
  const t = useTranslator();
  const { isSpeaking, isVoiceMissing, startReading, stopReading } = useReadAloud(text, startsAutomatically);
  return (
    <>
      <IconButton
        label={t(isSpeaking ? 'speech.stop' : 'speech.read')}
        icon={isSpeaking ? 'stop-circle' : 'volume-high-outline'}
        onPress={isSpeaking ? stopReading : startReading}
      />
      {isVoiceMissing && <MissingVoiceDialog onDismiss={stopReading} />}
    </>
  );
}
