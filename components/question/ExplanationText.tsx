import type { ReactNode } from 'react';

import type { ColorName } from '../../constants/theme';
import type { QuestionDetail } from '../../domain/content';
import { listScopeIds, selectProseTerms } from '../../domain/glossary';
import { useGlossary } from '../../hooks/contentQueries';
import { MarkedText } from '../MarkedText';

export function ExplanationText({
  question,
  color,
}: {
  question: QuestionDetail;
  color: ColorName;
}): ReactNode {
  const { explanation } = question;
  const glossary = useGlossary().data;
  const marks = glossary
    ? [...selectProseTerms([explanation], glossary, listScopeIds(question)).values()]
    : [];
  return <MarkedText text={explanation} marks={marks} color={color} />;
}
