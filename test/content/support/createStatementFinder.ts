import { groupBy } from '../../../domain/collections';
import { foldText } from '../../../domain/text';

function splitWords(text) {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/**
 * Returns a function that lists the ids of the `questions` whose statement occurs in a text, ignoring case,
 * accents, punctuation and line wraps. An index of the statements' first words makes it a single pass.
 */
export function createStatementFinder(questions) {
  const statements = questions.map(({ id, text }) => ({ id, words: splitWords(text) }));
  const prefixLength = Math.min(...statements.map(({ words }) => words.length));
  const getPrefix = (words, start) => words.slice(start, start + prefixLength).join(' ');
  const statementsByPrefix = groupBy(statements, ({ words }) => getPrefix(words, 0));

  return (text) => {
    const textWords = splitWords(text);
    return textWords.flatMap((_word, start) =>
      (statementsByPrefix.get(getPrefix(textWords, start)) ?? [])
        .filter(({ words }) => words.every((word, offset) => word === textWords[start + offset]))
        .map(({ id }) => id),
    );
  };
}
