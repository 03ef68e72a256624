import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorPanel, type ErrorPanelProps } from '../components/ErrorPanel';
import { BottomInset } from '../components/layout/Footer';
import { ScreenFrame } from '../components/layout/ScreenFrame';

export function FailureScreen(errorProps: ErrorPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame hasLogo title={t('common.appName')}>
      <ErrorPanel {...errorProps} />
      <BottomInset />
    </ScreenFrame>
  );
}
