import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Dialog } from './Dialog';
import { useTranslator } from '../context/TranslationContext';

export function MissingVoiceDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <Dialog
      icon="volume-mute-outline"
      tone="warning"
      title={t('speech.noVoiceTitle')}
      message={t(Platform.OS === 'ios' ? 'speech.noVoiceIos' : 'speech.noVoiceAndroid')}
      primary={{ label: t('common.understood'), onPress: onDismiss }}
      onDismiss={onDismiss}
    />
  );
}
