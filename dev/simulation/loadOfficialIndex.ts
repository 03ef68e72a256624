import { createIndexedTopic, type QuestionIndex } from '../../domain/questionIndex';
import { buildOfficialContent } from '../../scripts/content/buildOfficialContent';
import { readGeneratedContent } from '../../scripts/content/generatedContent';
import { GENERATED_DIRECTORY } from '../../scripts/paths';

export async function loadOfficialIndex(): Promise<QuestionIndex> {
  await buildOfficialContent();
  const { examBlueprint, questions } = readGeneratedContent(GENERATED_DIRECTORY).tables;
  return examBlueprint.map(({ topicId, questionsPerExam }) =>
    createIndexedTopic({
      id: topicId,
      number: Number(topicId),
      questionsPerExam,
      questions: questions.filter((question) => question.topicId === topicId),
    }),
  );
}
