import type { StepOutline } from '../../domain/course';
import { createIndexedTopic, type QuestionIndex } from '../../domain/questionIndex';
import { countWords } from '../../domain/text';
import { buildOfficialContent } from '../../scripts/content/buildOfficialContent';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { GENERATED_DIRECTORY } from '../../scripts/paths';

export async function loadOfficialCourse(): Promise<{ index: QuestionIndex; outlines: StepOutline[] }> {
  await buildOfficialContent();
  const { examBlueprint, questions, lessonSections } = readGeneratedContent(GENERATED_DIRECTORY).tables;
  return {
    index: examBlueprint.map(({ topicId, questionsPerExam }) =>
      createIndexedTopic({
        id: topicId,
        number: Number(topicId),
        questionsPerExam,
        questions: questions.filter((question) => question.topicId === topicId),
      }),
    ),
    outlines: lessonSections.map(({ body, ...section }) => ({ ...section, wordCount: countWords(body) })),
  };
}
