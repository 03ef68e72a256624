import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePanel } from './MessagePanel';

export interface ErrorPanelProps {
  kind: 'read' | 'render' | 'import' | 'unreadableDatabase' | 'newerDatabase';
  onRetry: () => void;
}

export function ErrorPanel({ kind, onRetry }: ErrorPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MessagePanel
      icon="alert-circle-outline"
      tone="error"
      title={t(`errors.${kind}.title`)}
      message={t(`errors.${kind}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
