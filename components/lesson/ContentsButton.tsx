import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StepMarker } from './StepMarker';
import type { ParsedSection } from '../../services/lessonService';
import { BottomSheet } from '../BottomSheet';
import { IconButton } from '../IconButton';
import { getRowPlacement, ListRow } from '../ListRow';

interface ContentsButtonProps {
  sections: ParsedSection[];
  completeStepIds: string[];
  onSelect: (sectionIndex: number) => void;
}

export function ContentsButton({ sections, completeStepIds, onSelect }: ContentsButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectSection(sectionIndex: number): void {
    setIsOpen(false);
    onSelect(sectionIndex);
  }

  return (
    <>
      <IconButton label={t('lesson.contents')} icon="list" color="onFill" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={t('lesson.contents')} onDismiss={() => setIsOpen(false)}>
          <View>
            {sections.map((section, index) => (
              <ListRow
                key={section.id}
                {...getRowPlacement(index, sections.length)}
                leading={
                  <StepMarker stepNumber={index + 1} isComplete={completeStepIds.includes(section.id)} />
                }
                title={section.title}
                onPress={() => selectSection(index)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
