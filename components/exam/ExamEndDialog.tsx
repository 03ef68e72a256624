import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamEndAction } from '../../hooks/useExamEnding';
import { Dialog } from '../Dialog';

interface ExamEndDialogProps {
  action: ExamEndAction;
  blankCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ExamEndDialog({ action, blankCount, onConfirm, onCancel }: ExamEndDialogProps): ReactNode {
  const { t } = useTranslation();
  return action === 'submit' ? (
    <Dialog
      icon="paper-plane-outline"
      tone={blankCount > 0 ? 'warning' : 'accent'}
      title={t('exam.submitTitle')}
      message={t('exam.submitMessage', { count: blankCount })}
      primary={{ label: t('exam.submit'), onPress: onConfirm }}
      secondary={{ label: t('common.cancel'), onPress: onCancel }}
      onDismiss={onCancel}
    />
  ) : (
    <Dialog
      icon="exit-outline"
      tone="warning"
      title={t('exam.abandonTitle')}
      message={t('exam.abandonMessage')}
      primary={{ label: t('exam.stay'), onPress: onCancel }}
      secondary={{ label: t('exam.abandon'), onPress: onConfirm }}
      onDismiss={onCancel}
    />
  );
}
