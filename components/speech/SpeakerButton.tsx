import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeechFailureDialog } from './SpeechFailureDialog';
import type { ColorName } from '../../constants/theme';
import { useReadAloud } from '../../hooks/useReadAloud';
import { IconButton } from '../IconButton';

interface SpeakerButtonProps {
  text: string;
  label?: string;
  color?: ColorName;
  startsAutomatically?: boolean;
}

export function SpeakerButton({
  text,
  label,
  color,
  startsAutomatically = false,
}: SpeakerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isSpeaking, failure, startReading, stopReading } = useReadAloud(text, startsAutomatically);
  return (
    <>
      <IconButton
        label={isSpeaking ? t('speech.stop') : (label ?? t('speech.read'))}
        icon={isSpeaking ? 'stop-circle' : 'volume-high-outline'}
        color={color}
        onPress={isSpeaking ? stopReading : startReading}
      />
      {failure && <SpeechFailureDialog failure={failure} onDismiss={stopReading} />}
    </>
  );
}
