import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAutoReadSetting } from '../../hooks/useAutoReadSetting';
import { IconTile } from '../IconTile';
import { SwitchRow, type RowPlacement } from '../ListRow';
import { SpeechFailureDialog } from '../speech/SpeechFailureDialog';

export function AutoReadRow(placement: RowPlacement): ReactNode {
  const { t } = useTranslation();
  const { isEnabled, failure, changeSetting, dismissFailure } = useAutoReadSetting();
  return (
    <>
      <SwitchRow
        {...placement}
        leading={<IconTile icon="volume-high-outline" />}
        title={t('settings.autoRead')}
        subtitle={t('settings.autoReadHint')}
        value={isEnabled}
        onChange={changeSetting}
      />
      {failure && <SpeechFailureDialog failure={failure} onDismiss={dismissFailure} />}
    </>
  );
}
