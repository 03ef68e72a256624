import { splitIntoChunks } from '../../../domain/collections';
import type { ContentTables, Figure, Question } from '../../../domain/content';

/** Topic numbers, by the size of the topic. */
export const LARGE_TOPIC = 1;
export const MEDIUM_TOPIC = 2;
export const SMALL_TOPIC = 3;

const QUESTION_COUNTS: Record<number, number> = { [LARGE_TOPIC]: 45, [MEDIUM_TOPIC]: 20 };
const DEFAULT_QUESTION_COUNT = 3;
const TWO_QUESTION_TOPICS = [5, 12, 13, 17, 22];
const TOPIC_NUMBERS = Array.from({ length: 25 }, (_, index) => index + 1);

function countQuestions(topicNumber: number) {
  return QUESTION_COUNTS[topicNumber] ?? DEFAULT_QUESTION_COUNT;
}

function createQuestion(topicNumber: number, index: number): Question {
  const id = String(10000 + 100 * topicNumber + index);
  const answer = index % 2 === 0;
  return {
    id,
    topicId: String(topicNumber),
    groupId: id,
    text: `La frase ${id} parla della carreggiata.`,
    answer,
    figureId: id,
    explanation: `Motivo ${id}`,
    keyPhrase: 'La',
    duplicateOfId: null,
  };
}

function createFigure({ id, topicId }: Question): Figure {
  return {
    id,
    assetName: `${id}.webp`,
    width: 1400,
    height: 1400,
    creditId: 'test',
    family: topicId === String(SMALL_TOPIC) ? 'priority' : 'danger',
    name: `Segnale ${id}`,
    aliases: [],
    description: `Disegno ${id}`,
    meaning: `Significato ${id}`,
  };
}

/**
 * Returns 134 questions in 25 topics. The ids of topic 3 are 10300, 10301 and 10302; even ids are true.
 * Each question has a group and a figure of its own, whose texts end with the question's id.
 * A step has up to five groups.
 */
export function createTables(): ContentTables {
  const questions = TOPIC_NUMBERS.flatMap((topicNumber) =>
    Array.from({ length: countQuestions(topicNumber) }, (_, index) => createQuestion(topicNumber, index)),
  );
  return {
    questions,
    figures: questions.map(createFigure),
    lessonSections: TOPIC_NUMBERS.flatMap((number) => {
      const topicId = String(number);
      const groupIds = questions
        .filter((question) => question.topicId === topicId)
        .map(({ groupId }) => groupId);
      return splitIntoChunks(groupIds, 5).map((chunk, index) => ({
        id: `${number}-${index + 1}`,
        topicId,
        title: `Capitolo ${number}.${index + 1}`,
        body: `Lezione ${number}`,
        groupIds: chunk,
      }));
    }),
    guides: [
      {
        id: 'numbers',
        title: 'Guida di prova',
        summary: 'Sommario',
        body: '## Parte\n\n| Strada | Limite |\n| - | - |\n| Extraurbana | 90 km/h |',
        questionIds: ['10400', '10401'],
      },
    ],
    intersections: [],
    questionGroups: questions.map(({ id, topicId }) => ({
      id,
      topicId,
      title: `Regola ${id}`,
      explanation: `Spiegazione ${id}`,
      lawReference: `Articolo ${id}`,
    })),
    topics: TOPIC_NUMBERS.map((number) => ({
      id: String(number),
      number,
      title: `Tema ${number}`,
      explanation: `## Capitolo ${number}\n\nLezione ${number}`,
      keyPoints: `- Punto ${number}`,
      questionCount: countQuestions(number),
      thumbnailFigureId: createQuestion(number, 0).id,
    })),
    examBlueprint: TOPIC_NUMBERS.map((number) => ({
      topicId: String(number),
      questionsPerExam: TWO_QUESTION_TOPICS.includes(number) ? 2 : 1,
    })),
    imageCredits: [{ id: 'test', text: 'Credito di prova' }],
    glossary: [
      {
        term: 'carreggiata',
        forms: ['carreggiate'],
        definition: 'Definizione di prova',
        testedIn: [],
        excludedFrom: [],
        isStatementOnly: false,
      },
    ],
  };
}

/** Returns the tables of `createTables` with `changesById` applied to their questions. */
export function createTablesWithChanges(changesById: Record<string, Partial<Question>>): ContentTables {
  const tables = createTables();
  const questions = tables.questions.map((question) => ({ ...question, ...changesById[question.id] }));
  return { ...tables, questions };
}
