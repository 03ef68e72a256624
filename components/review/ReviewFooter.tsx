import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FilteredStudyRequest } from '../../domain/studyRequest';
import { countSessionQuestions, DEFAULT_SESSION_SIZE } from '../../domain/studySelection';
import { useIsCompactHeight } from '../../hooks/windowSize';
import { BottomSheet } from '../BottomSheet';
import { FooterIconButton } from '../IconButton';
import { Footer } from '../layout/Footer';
import { SessionSizePicker } from '../quiz/SessionSizePicker';
import { StudyStartControls } from '../quiz/StudyStartControls';

interface ReviewFooterProps {
  request: FilteredStudyRequest;
  availableCount: number;
}

/** The size picker above the start button. On a short screen the picker moves into a sheet. */
export function ReviewFooter({ request, availableCount }: ReviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const [size, setSize] = useState(DEFAULT_SESSION_SIZE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sizePicker = <SessionSizePicker availableCount={availableCount} size={size} onChange={setSize} />;

  return (
    <Footer isAboveTabBar>
      {!isCompact && sizePicker}
      <StudyStartControls
        request={{ ...request, size }}
        label={t('study.start', { count: countSessionQuestions(size, availableCount) })}
        leading={
          isCompact && (
            <FooterIconButton
              label={t('study.options')}
              icon="options-outline"
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {isSheetOpen && (
        <BottomSheet title={t('study.options')} onDismiss={() => setIsSheetOpen(false)}>
          {sizePicker}
        </BottomSheet>
      )}
    </Footer>
  );
}
