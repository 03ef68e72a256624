import { useState, type ReactNode } from 'react';
import { Switch } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListRow, type RowPlacement } from '../../components/ListRow';
import { MissingVoiceDialog } from '../../components/MissingVoiceDialog';
import { useDependencies } from '../../context/DependencyContext';
import { useColors } from '../../context/ThemeContext';
import { useTranslator } from '../../context/TranslationContext';
import { usePreferences, useSavePreferences } from '../../hooks/usePreferences';

export function AutoReadRow(placement: RowPlacement): ReactNode {
  const t = useTranslator();
  const colors = useColors();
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
      <ListRow
        {...placement}
        leading={<IconTile icon="volume-high-outline" />}
        title={t('settings.autoRead')}
        subtitle={t('settings.autoReadHint')}
        trailing={
          <Switch
            accessibilityLabel={t('settings.autoRead')}
            value={readsAutomatically}
            onValueChange={changeSetting}
            trackColor={{ false: colors.controlOutline, true: colors.button }}
            thumbColor={colors.onFill}
          />
        }
      />
      {isVoiceMissing && <MissingVoiceDialog onDismiss={() => setIsVoiceMissing(false)} />}
    </>
  );
}
