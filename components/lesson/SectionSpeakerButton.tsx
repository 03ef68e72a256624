import type { ReactNode } from 'react';

import type { ColorName } from '../../constants/theme';
import { formatPlainText } from '../../domain/lesson';
import type { ParsedSection } from '../../services/lessonService';
import { SpeakerButton } from '../speech/SpeakerButton';

export function SectionSpeakerButton({
  section,
  color,
}: {
  section: ParsedSection;
  color?: ColorName;
}): ReactNode {
  return <SpeakerButton text={`${section.title}.\n${formatPlainText(section.blocks)}`} color={color} />;
}
