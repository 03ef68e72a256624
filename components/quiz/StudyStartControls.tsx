import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, spacing } from '../../constants/theme';
import { isSessionOfRequest, type StudyRequest } from '../../domain/studyRequest';
import { useActiveStudySession } from '../../hooks/progressQueries';
import { useResumeStudySession, useStartStudySession } from '../../hooks/useStartSession';
import { Button } from '../Button';
import { ThemedText } from '../ThemedText';

interface StudyStartControlsProps {
  request: StudyRequest;
  label: string;
  variant?: 'filled' | 'tonal';
  /** A control before the start button. */
  leading?: ReactNode;
}

/** Starts `request`, and says so when that replaces a session. A session of the same request can be continued. */
export function StudyStartControls({ request, label, variant, leading }: StudyStartControlsProps): ReactNode {
  const { t } = useTranslation();
  const startSession = useStartStudySession();
  const resumeSession = useResumeStudySession();
  const activeSession = useActiveStudySession().data;
  const canResume = activeSession && isSessionOfRequest(activeSession, request);

  return (
    <View style={styles.controls}>
      {canResume && (
        <Button
          label={t('study.resume', { value: activeSession.answeredCount, total: activeSession.size })}
          variant={variant}
          onPress={() => resumeSession(activeSession.id)}
        />
      )}
      {activeSession && (
        <ThemedText
          variant="caption"
          color="tertiaryText"
          isCentered
          maxFontSizeMultiplier={maxFontScale.fixed}
        >
          {t('study.replacesActive')}
        </ThemedText>
      )}
      <View style={styles.row}>
        {leading}
        <Button
          label={label}
          variant={canResume ? 'neutral' : variant}
          onPress={() => startSession(request)}
          style={styles.startButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  startButton: { flex: 1, paddingHorizontal: spacing.sm },
});
