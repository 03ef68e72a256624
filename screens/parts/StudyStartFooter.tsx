import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Footer } from '../../components/layout/Footer';
import { useIsCompactHeight } from '../../components/layout/windowSize';
import { ThemedText } from '../../components/ThemedText';
import { usePressGuard } from '../../components/usePressGuard';
import { sizes, spacing } from '../../constants/theme';
import { useTranslator } from '../../context/TranslationContext';
import { useProgressOverview } from '../../hooks/progressQueries';
import { useStartStudySession } from '../../hooks/useStartSession';
import type { StudyRequest } from '../../services/studyService';

interface StudyStartFooterProps extends PropsWithChildren {
  request: StudyRequest;
  questionCount: number;
  isAboveTabBar?: boolean;
}

/** The start button below its options (`children`). On a short screen the options move into a sheet. */
export function StudyStartFooter({
  request,
  questionCount,
  isAboveTabBar,
  children,
}: StudyStartFooterProps): ReactNode {
  const t = useTranslator();
  const startSession = useStartStudySession();
  const hasActiveSession = Boolean(useProgressOverview().data?.activeStudySession);
  const hasOptionsSheet = useIsCompactHeight() && Boolean(children);
  // The last button of a quiz is at the same position, so its double tap must not start another.
  const guardPress = usePressGuard(useIsFocused());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Footer isAboveTabBar={isAboveTabBar}>
      {!hasOptionsSheet && children}
      {hasActiveSession && (
        <ThemedText variant="caption" color="tertiaryText" isCentered>
          {t('study.replacesActive')}
        </ThemedText>
      )}
      <View style={styles.row}>
        {hasOptionsSheet && (
          <IconButton
            label={t('study.options')}
            icon="options-outline"
            color="text"
            background="surfaceVariant"
            onPress={() => setIsSheetOpen(true)}
            style={styles.optionsButton}
          />
        )}
        <Button
          label={t('study.start', { count: questionCount })}
          {...guardPress(() => startSession(request))}
          style={styles.startButton}
        />
      </View>
      {isSheetOpen && (
        <BottomSheet title={t('study.options')} onDismiss={() => setIsSheetOpen(false)}>
          {children}
        </BottomSheet>
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  optionsButton: { width: sizes.button },
  startButton: { flex: 1, paddingHorizontal: spacing.sm },
});
