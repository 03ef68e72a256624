import type { ReactNode } from 'react';

import { ErrorPanel, type ErrorPanelProps } from '../components/ErrorPanel';
import { BottomInset } from '../components/layout/Footer';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { useTranslator } from '../context/TranslationContext';

export function FailureScreen(errorProps: ErrorPanelProps): ReactNode {
  const t = useTranslator();
  return (
    <ScreenFrame hasLogo title={t('common.appName')}>
      <ErrorPanel {...errorProps} />
      <BottomInset />
    </ScreenFrame>
  );
}
