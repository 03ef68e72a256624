import type { ReactNode } from 'react';

import { fontFamilies } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import type { TermMatch } from '../../domain/glossary';
import { parseBoldRanges } from '../../domain/lesson';
import { MarkedText } from '../MarkedText';
import type { ThemedTextProps } from '../ThemedText';

interface LessonTextProps extends ThemedTextProps {
  markdown: string;
  term?: TermMatch;
}

/** A paragraph with its bold spans and at most one glossary link. */
export function LessonText({ markdown, term, ...textProps }: LessonTextProps): ReactNode {
  const style = { fontFamily: fontFamilies.semiBold, color: useColors().text };
  const { text, boldRanges } = parseBoldRanges(markdown);
  const boldMarks = boldRanges.map((range) => ({ ...range, style }));
  return (
    <MarkedText
      variant="reading"
      color="secondaryText"
      {...textProps}
      text={text}
      marks={term ? [...boldMarks, term] : boldMarks}
    />
  );
}
