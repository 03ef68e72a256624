import type { ReactNode } from 'react';

import { MessagePanel } from './MessagePanel';
import { useTranslator } from '../context/TranslationContext';

export interface ErrorPanelProps {
  kind: 'read' | 'render' | 'import' | 'unreadableDatabase' | 'newerDatabase';
  onRetry: () => void;
}

export function ErrorPanel({ kind, onRetry }: ErrorPanelProps): ReactNode {
  const t = useTranslator();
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
