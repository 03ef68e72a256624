import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LessonBlocks } from './LessonBlocks';
import { SectionSpeakerButton } from './SectionSpeakerButton';
import { StepMarker } from './StepMarker';
import { maxFontScale, spacing } from '../../constants/theme';
import type { StoredFigure } from '../../domain/content';
import type { ParsedSection } from '../../services/lessonService';
import { Heading } from '../Heading';
import { StudyStartControls } from '../quiz/StudyStartControls';
import { MaxFontScaleContext } from '../ThemedText';

interface LessonSectionViewProps {
  section: ParsedSection;
  figures: StoredFigure[];
  stepNumber: number;
  isComplete: boolean;
}

/** One step within the whole lesson, with its quiz. */
export function LessonSectionView({
  section,
  figures,
  stepNumber,
  isComplete,
}: LessonSectionViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <StepMarker stepNumber={stepNumber} isComplete={isComplete} />
        <Heading style={styles.title}>{section.title}</Heading>
        <SectionSpeakerButton section={section} />
      </View>
      <LessonBlocks
        blocks={section.blocks}
        figures={figures}
        scopeIds={[section.topicId, ...section.groupIds]}
      />
      <MaxFontScaleContext value={maxFontScale.pinned}>
        <StudyStartControls
          request={{ mode: 'step', sectionId: section.id }}
          label={t('lesson.startQuiz', { count: section.quizSize })}
          variant="tonal"
        />
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingVertical: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
