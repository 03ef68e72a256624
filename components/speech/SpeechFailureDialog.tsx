import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { SpeechFailure } from '../../hooks/useReadAloud';
import { Dialog } from '../Dialog';

export function SpeechFailureDialog({
  failure,
  onDismiss,
}: {
  failure: SpeechFailure;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const installationHint = t(Platform.OS === 'ios' ? 'speech.noVoiceIos' : 'speech.noVoiceAndroid');
  return (
    <Dialog
      icon="volume-mute-outline"
      tone="warning"
      title={t(`speech.failures.${failure}`)}
      message={failure === 'voiceMissing' ? installationHint : t('speech.restartHint')}
      primary={{ label: t('common.understood'), onPress: onDismiss }}
      onDismiss={onDismiss}
    />
  );
}
