import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MissingVoiceDialog } from '../../components/MissingVoiceDialog';
import { useReadAloud } from '../../hooks/useReadAloud';

export function SpeakerButton({
  text,
  startsAutomatically = false,
}: {
  text: string;
  startsAutomatically?: boolean;
}): ReactNode {
  const { t } = useTranslation();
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
