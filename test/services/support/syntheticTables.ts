import { splitIntoChunks } from '../../../domain/collections';
import type { ContentTables, Figure, Question } from '../../../domain/content';

const TOPIC_IDS = ['A', 'B', 'C'];

function createQuestion(topicId: string, index: number): Question {
  const answer = index % 2 === 0;
  return {
    id: `${topicId}${index}`,
    topicId,
    groupId: `group-${topicId}${Math.floor(index / 2)}`,
    text: `Statement ${index}`,
    answer,
    figureId: index === 0 ? 'hump' : null,
    explanation: `Explanation ${index}`,
    keyPhrase: null,
    duplicateOfId: null,
  };
}

function createFigure(id: string, name: string): Figure {
  const texts = { name, aliases: [], description: `Description of ${id}`, meaning: `Meaning of ${id}` };
  return { id, assetName: `${id}.png`, width: 40, height: 30, creditId: 'own', family: 'danger', ...texts };
}

/**
 * Topics A, B and C with 10 exam questions each. Questions A0, A1, ... are in groups of two,
 * an even index is true, and index 0 has the figure "hump". Steps, ... have four groups each.
 */
export function createSyntheticTables(questionsPerTopic = 44): ContentTables {
  const questions = TOPIC_IDS.flatMap((topicId) =>
    Array.from({ length: questionsPerTopic }, (_, index) => createQuestion(topicId, index)),
  );
  const lessonSections = TOPIC_IDS.flatMap((topicId) => {
    const groupIds = questions
      .filter((question) => question.topicId === topicId && question.answer)
      .map(({ groupId }) => groupId);
    return splitIntoChunks(groupIds, 4).map((chunk, index) => ({
      id: `${topicId}-${index + 1}`,
      topicId,
      title: `Step ${index + 1}`,
      body: '![Caption](hump)',
      groupIds: chunk,
    }));
  });
  return {
    questions,
    lessonSections,
    guides: [],
    intersections: [],
    topics: TOPIC_IDS.map((id, index) => ({
      id,
      number: index + 1,
      title: `Topic ${id}`,
      explanation: `## Lesson ${id}\n\n![Caption](hump)`,
      keyPoints: `- Point ${id}`,
      questionCount: questionsPerTopic,
      thumbnailFigureId: 'limit',
    })),
    questionGroups: questions
      .filter((question) => question.answer)
      .map(({ groupId: id, topicId }) => ({
        id,
        topicId,
        title: id,
        explanation: 'Rule',
        lawReference: null,
      })),
    figures: [createFigure('limit', 'Limite di velocità'), createFigure('hump', 'Dosso')],
    imageCredits: [{ id: 'own', text: 'Credit' }],
    examBlueprint: TOPIC_IDS.map((topicId) => ({ topicId, questionsPerExam: 10 })),
    glossary: [
      {
        term: 'corsia',
        forms: ['corsie'],
        definition: 'Definition',
        testedIn: [],
        excludedFrom: [],
        isStatementOnly: false,
      },
    ],
  };
}

export function withdrawQuestions(tables: ContentTables, questionIds: string[]): ContentTables {
  const questions = tables.questions.filter(({ id }) => !questionIds.includes(id));
  const topics = tables.topics.map((topic) => ({
    ...topic,
    questionCount: questions.filter(({ topicId }) => topicId === topic.id).length,
  }));
  return { ...tables, questions, topics };
}

export function invertAnswers(tables: ContentTables, questionIds: string[]): ContentTables {
  const questions = tables.questions.map((question) =>
    questionIds.includes(question.id) ? { ...question, answer: !question.answer } : question,
  );
  return { ...tables, questions };
}

export function replaceTexts(tables: ContentTables, textsById: Record<string, string>): ContentTables {
  const questions = tables.questions.map((question) => ({
    ...question,
    text: textsById[question.id] ?? question.text,
  }));
  return { ...tables, questions };
}
