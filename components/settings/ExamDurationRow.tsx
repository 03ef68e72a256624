import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getExamMinutes } from '../../domain/examTime';
import { usePreferences, useSavePreferences } from '../../hooks/usePreferences';
import { BottomSheet } from '../BottomSheet';
import { IconTile } from '../IconTile';
import { ListRow, RadioRow, type RowPlacement } from '../ListRow';
import { ThemedText } from '../ThemedText';

export function ExamDurationRow(placement: RowPlacement): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const { mutate: savePreferences } = useSavePreferences();
  const [isOpen, setIsOpen] = useState(false);

  function describeDuration(hasExtraTime: boolean): string {
    return t(hasExtraTime ? 'settings.extendedDuration' : 'settings.standardDuration', {
      minutes: getExamMinutes(hasExtraTime),
    });
  }

  function selectDuration(hasExtraTime: boolean): void {
    setIsOpen(false);
    savePreferences({ hasExtraTime });
  }

  return (
    <>
      <ListRow
        {...placement}
        leading={<IconTile icon="timer-outline" />}
        title={t('settings.duration')}
        subtitle={describeDuration(preferences.hasExtraTime)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('settings.duration')} onDismiss={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('settings.duration')}>
            {[false, true].map((hasExtraTime) => (
              <RadioRow
                key={String(hasExtraTime)}
                isFirst={!hasExtraTime}
                isLast={hasExtraTime}
                leading={<IconTile icon={hasExtraTime ? 'headset-outline' : 'timer-outline'} />}
                title={describeDuration(hasExtraTime)}
                isSelected={hasExtraTime === preferences.hasExtraTime}
                onPress={() => selectDuration(hasExtraTime)}
              />
            ))}
          </View>
          <ThemedText color="secondaryText">{t('settings.durationNote')}</ThemedText>
        </BottomSheet>
      )}
    </>
  );
}
