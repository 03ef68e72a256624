import { useState, type ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { SwitchRow, type RowPlacement } from '../../components/ListRow';
import { MissingVoiceDialog } from '../../components/MissingVoiceDialog';
import { useDependencies } from '../../context/DependencyContext';
import { useTranslator } from '../../context/TranslationContext';
import { usePreferences, useSavePreferences } from '../../hooks/usePreferences';

export function AutoReadRow(placement: RowPlacement): ReactNode {
  const t = useTranslator();
  const { speech } = useDependencies();
  const { readsAutomatically } = usePreferences();
  const { mutate: savePreferences } = useSavePreferences();
  const [isVoiceMissing, setIsVoiceMissing] = useState(false);

  async function changeSetting(isEnabled: boolean): Promise<void> {
    if (isEnabled && !(await speech.hasItalianVoice())) setIsVoiceMissing(true);
    else savePreferences({ readsAutomatically: isEnabled });
  }

  return (
    <>
      <SwitchRow
        {...placement}
        leading={<IconTile icon="volume-high-outline" />}
        title={t('settings.autoRead')}
        subtitle={t('settings.autoReadHint')}
        value={readsAutomatically}
        onChange={(isEnabled) => void changeSetting(isEnabled)}
      />
      {isVoiceMissing && <MissingVoiceDialog onDismiss={() => setIsVoiceMissing(false)} />}
    </>
  );
}
